import { DECOY_PASSWORD } from '../../../test/support/decoyBook';
import { createTestBook, relockBook, TEST_PASSWORD } from '../../../test/support/testBook';
import { launchWatchClient, pairAndPublish } from '../../../test/support/watch';
import { setDecoyPassword } from '../../session/decoy';
import { SessionManager } from '../../session/sessionManager';
import { WatchReceiver } from '../watchReceiver';

const PASSWORDS = { primary: TEST_PASSWORD, decoy: DECOY_PASSWORD };

/** A phone with a primary and a decoy space, and a watch. It starts paired to the open primary. */
export class WatchSystem {
  static async create({ purchased = true } = {}) {
    const { device, manager, session } = await createTestBook({ purchased });
    await setDecoyPassword(session, PASSWORDS.decoy);
    const system = Object.assign(new WatchSystem(), { device, manager });
    await system.restartPhone();
    await system.pairSpace('primary');
    return system;
  }

  async restartPhone() {
    this.stopReceiver?.();
    await this.manager.close();
    this.manager = await SessionManager.open(this.device);
    this.receiver = new WatchReceiver(this.manager, this.device.watchLink);
    this.stopReceiver = this.receiver.startMonitoring();
  }

  async restartWatch() {
    this.client = await launchWatchClient(this.device);
  }

  async unlockSpace(spaceName) {
    this.session = await relockBook(this.manager, PASSWORDS[spaceName]);
  }

  async pairSpace(spaceName) {
    await this.unlockSpace(spaceName);
    await pairAndPublish(this.device, this.session);
    await this.restartWatch();
  }

  async waitUntilIdle() {
    await this.client.syncWithPhone();
    await this.receiver.waitUntilIdle();
  }

  async saveCapture(content) {
    await this.client.saveCapture(content);
    await this.waitUntilIdle();
  }

  async loadSummaries() {
    await this.waitUntilIdle();
    return this.session.records.waitUntilLoaded();
  }
}
