import fc from 'fast-check';

import { derivePublicKey } from '../captureEnvelope';
import { WatchSystem } from './watchSystem';

/** Only `waitUntilIdle` waits for the inbox, so the other steps race its passes. */
const STEPS = {
  connect: (system) => system.device.watchConnection.setMode('connected'),
  disconnect: (system) => system.device.watchConnection.setMode('disconnected'),
  loseReplies: (system) => system.device.watchConnection.setMode('replyLost'),
  restartPhone: (system) => system.restartPhone(),
  restartWatch: (system) => system.restartWatch(),
  lock: (system) => system.manager.lock(),
  unlockPrimary: (system) => system.unlockSpace('primary'),
  unlockDecoy: (system) => system.unlockSpace('decoy'),
  pairPrimary: (system) => system.pairSpace('primary'),
  pairDecoy: (system) => system.pairSpace('decoy'),
  yieldOnce: (system) => system.device.clock.yieldToEventLoop(),
  waitUntilIdle: (system) => system.waitUntilIdle(),
  async capture(system, model) {
    const text = `Capture ${model.storeCapture.mock.calls.length}`;
    const { publicKey } = system.client.state.getValue().configuration.pairing;
    model.expectedTexts[publicKey === model.primaryKey ? 'primary' : 'decoy'].push(text);
    await system.client.saveCapture({ kind: 'note', text });
  },
  repeatEveryCapture(system, model) {
    const { phoneLink } = system.device.watchConnection.watchAdapters;
    return Promise.allSettled(
      model.storeCapture.mock.calls.map((args) => phoneLink.sendCapture(...args)),
    );
  },
};

const stepName = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...Object.keys(STEPS)) },
  { weight: 1, arbitrary: fc.constantFrom('capture', 'repeatEveryCapture', 'waitUntilIdle') },
);

it('applies each capture exactly once, in the space that the watch was paired with', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepName, { minLength: 15, maxLength: 30 }), async (stepNames) => {
      const system = await WatchSystem.create();
      const model = {
        primaryKey: derivePublicKey(system.session.cipher),
        expectedTexts: { primary: [], decoy: [] },
        storeCapture: jest.spyOn(
          system.device.watchConnection.watchAdapters.phoneLink,
          'storeCapture',
        ),
      };

      for (const name of ['capture', ...stepNames, 'connect']) await STEPS[name](system, model);

      for (const [spaceName, expectedTexts] of Object.entries(model.expectedTexts)) {
        await system.unlockSpace(spaceName);
        const texts = (await system.loadSummaries()).note.map(({ excerpt }) => excerpt);
        expect(texts.sort()).toEqual(expectedTexts.sort());
      }
      expect(await system.device.watchLink.listCaptures()).toEqual([]);
      expect(system.client.state.getValue().pendingCount).toBe(0);
    }),
    { numRuns: 20 },
  );
});
