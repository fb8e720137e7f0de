export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 1_000;

type PasswordProblem = 'tooShort' | 'tooLong';

/** Lengths count code points after NFC normalisation. Passwords are never trimmed. */
export function findPasswordProblem(password: string): PasswordProblem | null {
  const length = Array.from(password.normalize('NFC')).length;
  if (length < MIN_PASSWORD_LENGTH) return 'tooShort';
  return length > MAX_PASSWORD_LENGTH ? 'tooLong' : null;
}

export function assertValidPassword(password: string): void {
  const problem = findPasswordProblem(password);
  if (problem)
    throw new RangeError(
      `password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters: ${problem}`,
    );
}

export function arePasswordsEqual(password: string, confirmation: string): boolean {
  return password.normalize('NFC') === confirmation.normalize('NFC');
}
