import { createTestBook, relockBook } from '../../../test/support/testBook';
import { decodeRecoveryCode } from '../../crypto/recoveryCode';
import {
  confirmRecoveryCode,
  getPendingRecoveryWords,
  isKnownRecoveryCode,
  issueRecoveryCode,
} from '../recovery';

const getEntropy = (words) => decodeRecoveryCode(words.join(' ')).entropy;

async function createBookWithPendingCode() {
  const book = await createTestBook();
  await issueRecoveryCode(book.session);
  const newWords = getPendingRecoveryWords(book.session);
  const getValidity = () => ({
    oldCode: isKnownRecoveryCode(book.manager.device, getEntropy(book.recoveryWords)),
    newCode: isKnownRecoveryCode(book.manager.device, getEntropy(newWords)),
  });
  return { ...book, newWords, getValidity };
}

it('sets a new password during a lockout', async () => {
  const { manager, recoveryWords } = await createTestBook();
  manager.lock();
  for (let index = 0; index < 5; index++) await manager.unlockWithPassword('wrong');

  await manager.recoverBook(getEntropy(recoveryWords), 'a new password');
  manager.lock();

  expect(await manager.unlockWithPassword('a new password')).toMatchObject({ status: 'unlocked' });
});

it('refuses the code of another book', async () => {
  const { manager } = await createTestBook();
  manager.lock();

  expect(await manager.recoverBook(new Uint8Array(32), 'a new password')).toEqual({
    status: 'unknownCode',
  });
});

it('keeps only the old code valid while a new one is pending', async () => {
  const { getValidity } = await createBookWithPendingCode();

  expect(getValidity()).toEqual({ oldCode: true, newCode: false });
});

it('keeps only the new code valid once it is confirmed', async () => {
  const { session, getValidity } = await createBookWithPendingCode();

  await confirmRecoveryCode(session);

  expect(getValidity()).toEqual({ oldCode: false, newCode: true });
});

it('returns the same pending words after a lock', async () => {
  const { manager, newWords } = await createBookWithPendingCode();

  expect(getPendingRecoveryWords(await relockBook(manager))).toEqual(newWords);
});
