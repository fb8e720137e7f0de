import { RecoveryCodeFlow } from '../recoveryCode/RecoveryCodeFlow';
import { SetupProgress } from './SetupProgress';

/** The last two steps of setup. They replace the tabs until the recovery code is confirmed. */
export function SetupRecoveryCodeScreen() {
  return <RecoveryCodeFlow renderProgress={(step) => <SetupProgress step={step} />} />;
}
