import { type PropsWithChildren, useState } from 'react';

import { PasswordGate } from '../../components/scaffold/PasswordGate';
import { useSession } from '../../state/services';

export type ImportParams = { isAfterSetup?: boolean };

/** A `PasswordGate` that is skipped when setup, or the unlock that resumed it, took the password. */
export function ImportGate({
  title,
  isAfterSetup,
  children,
}: PropsWithChildren<ImportParams & { title: string }>) {
  const [wasPasswordVerified] = useState(useSession().isPasswordVerified);
  if (isAfterSetup && wasPasswordVerified) return children;
  return <PasswordGate title={title}>{children}</PasswordGate>;
}
