import { JobQueue } from '../common/jobQueue';
import { createObservable, type MutableObservable, type Observable } from '../common/observable';
import { ID_PATTERN } from '../crypto/random';
import type { SpaceCipher } from '../crypto/spaceCipher';
import { SPACES_DIRECTORY } from '../storage/paths';
import { Registry } from '../storage/registry';
import { hasStoredRecords } from '../storage/spaceStorage';
import { AutoLock } from './autoLock';
import { attemptBiometrics, type BiometricFailure, enableBiometrics } from './biometricUnlock';
import { changePassword } from './changePassword';
import { createPrimarySpace } from './createSpace';
import type { DeviceContext } from './deviceContext';
import { attemptPassword, type PasswordFailure } from './passwordAttempt';
import { unwrapByRecoveryCode } from './recovery';
import { Session } from './session';

type Unlocked = { status: 'unlocked'; session: Session };

type SessionState = { status: 'setup' } | { status: 'locked' } | Unlocked;

/** `interrupted`: the app locked, or was unlocked by another credential, during the check. */
type UnlockResult<Failure = never> = Unlocked | { status: 'interrupted' } | Failure;

type RecoveryFailure = { status: 'unknownCode' } | { status: 'matchesDecoy' };

/** Owns the transitions between setup, locked and unlocked. */
export class SessionManager {
  /** Unlocks and closes run in order, so an unlock waits for the previous session's last write. */
  private readonly transitions = new JobQueue();
  private readonly currentState: MutableObservable<SessionState>;
  /** Sealed drafts that the disk refused at lock, by space id, kept until that space's next unlock. */
  private readonly unwrittenDrafts = new Map<string, Uint8Array>();

  readonly device: DeviceContext;
  readonly state: Observable<SessionState>;
  lockCount = 0;

  private constructor(adapters: DeviceContext['adapters'], registry: Registry) {
    this.device = { adapters, registry, autoLock: new AutoLock(adapters, this) };
    this.currentState = createObservable(this.getClosedState());
    this.state = this.currentState;
  }

  /** Rejects, and deletes nothing, when the registry is unreadable or has lost its spaces. */
  static async open(adapters: DeviceContext['adapters']): Promise<SessionManager> {
    await adapters.files.createDirectory(SPACES_DIRECTORY);
    const registry = await Registry.open(adapters.openDatabase);
    if (registry.content.getValue().spaces.length === 0 && (await hasAnyStoredRecords(adapters))) {
      await registry.close();
      throw new Error(`The registry has no spaces, but ${SPACES_DIRECTORY}/ holds records`);
    }
    return new SessionManager(adapters, registry);
  }

  /** Enables biometrics too when `biometricPrompt` is given; a cancelled prompt leaves them off. */
  createBook(password: string, biometricPrompt?: string): Promise<UnlockResult> {
    return this.runUnlock<never>({ isPasswordVerified: true }, async () => {
      const cipher = await createPrimarySpace(this.device, password);
      // The book exists by now, so a failure to enable biometrics must not fail setup.
      if (biometricPrompt)
        await Promise.allSettled([enableBiometrics(this.device, cipher, biometricPrompt)]);
      return { cipher };
    }).finally(() => {
      // A book that was stored but failed to open needs an unlock: a second setup is refused.
      if (this.state.getValue().status === 'setup')
        this.currentState.setValue(this.getClosedState());
    });
  }

  unlockWithPassword(password: string): Promise<UnlockResult<PasswordFailure>> {
    return this.runUnlock<PasswordFailure>({ isPasswordVerified: true }, () =>
      attemptPassword(this.device, this.device.registry.content.getValue().spaces, password),
    );
  }

  unlockWithBiometrics(promptMessage: string): Promise<UnlockResult<BiometricFailure>> {
    return this.runUnlock<BiometricFailure>({ isPasswordVerified: false }, () =>
      attemptBiometrics(this.device, promptMessage),
    );
  }

  /** Sets a new password with the recovery code, which stays valid. Not subject to the lockout. */
  recoverBook(entropy: Uint8Array, newPassword: string): Promise<UnlockResult<RecoveryFailure>> {
    return this.runUnlock<RecoveryFailure>({ isPasswordVerified: true }, async () => {
      const cipher = unwrapByRecoveryCode(this.device, entropy);
      if (!cipher) return { status: 'unknownCode' };
      try {
        const result = await changePassword(this.device, cipher, newPassword);
        return result.status === 'changed' ? { cipher: cipher.clone() } : result;
      } finally {
        cipher.destroyKey();
      }
    });
  }

  /** Replaces `session` with a new one for the same space, after its directory was switched. */
  reopenSession(session: Session): Promise<UnlockResult> {
    const cipher = session.cipher.clone();
    this.lock();
    return this.runUnlock<never>(session, () => Promise.resolve({ cipher }));
  }

  /** Takes effect at once. Accepted writes and open drafts are stored before the key is zeroed. */
  lock(): void {
    const state = this.state.getValue();
    this.lockCount += 1;
    if (state.status === 'unlocked') {
      const closing = this.closeSession(state.session);
      void this.transitions.enqueueJob(() => closing);
    }
    this.currentState.setValue(this.getClosedState());
  }

  /** Locks, and resolves when every database is closed. */
  close(): Promise<void> {
    this.lock();
    return this.transitions.enqueueJob(() => this.device.registry.close());
  }

  private runUnlock<Failure extends { status: string }>(
    { isPasswordVerified }: { isPasswordVerified: boolean },
    checkCredential: () => Promise<{ cipher: SpaceCipher } | Failure>,
  ): Promise<UnlockResult<Failure>> {
    const initialLockCount = this.lockCount;
    return this.transitions.enqueueJob<UnlockResult<Failure>>(async () => {
      // Two credentials can be submitted together; the first to succeed keeps its session.
      const currentState = this.state.getValue();
      if (currentState.status === 'unlocked') return { status: 'interrupted' };
      const result = await checkCredential();
      if (!('cipher' in result)) return result;

      const session = await this.openSession(result.cipher);
      session.isPasswordVerified = isPasswordVerified;
      if (this.lockCount !== initialLockCount) {
        await this.closeSession(session);
        this.currentState.setValue(this.getClosedState());
        return { status: 'interrupted' };
      }
      const state: Unlocked = { status: 'unlocked', session };
      this.currentState.setValue(state);
      return state;
    });
  }

  private async openSession(cipher: SpaceCipher): Promise<Session> {
    const session = await Session.open(this.device, cipher);
    const sealedDrafts = this.unwrittenDrafts.get(cipher.spaceId);
    this.unwrittenDrafts.delete(cipher.spaceId);
    if (sealedDrafts) session.restoreDrafts(sealedDrafts);
    return session;
  }

  private async closeSession(session: Session): Promise<void> {
    const sealedDrafts = await session.close();
    if (sealedDrafts) this.unwrittenDrafts.set(session.cipher.spaceId, sealedDrafts);
  }

  private getClosedState(): SessionState {
    return {
      status: this.device.registry.content.getValue().spaces.length > 0 ? 'locked' : 'setup',
    };
  }
}

async function hasAnyStoredRecords(adapters: DeviceContext['adapters']): Promise<boolean> {
  for (const directoryName of await adapters.files.listDirectory(SPACES_DIRECTORY)) {
    if (ID_PATTERN.test(directoryName) && (await hasStoredRecords(adapters, directoryName)))
      return true;
  }
  return false;
}
