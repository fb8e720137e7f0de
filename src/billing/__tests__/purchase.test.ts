import { createTestBook } from '../../../test/support/testBook';
import { SessionManager } from '../../session/sessionManager';
import { restorePurchase, resumePurchase, startPurchase } from '../purchase';

async function createFixture(outcome = 'purchased') {
  const { device, manager } = await createTestBook({ purchased: false });
  device.billing.outcome = outcome;
  return {
    device,
    manager,
    billing: device.billing,
    isPurchased: () => manager.device.registry.content.getValue().settings.purchased,
  };
}

describe('startPurchase', () => {
  it('records and acknowledges a completed purchase', async () => {
    const { manager, billing, isPurchased } = await createFixture();

    await startPurchase(manager.device, billing);

    expect(isPurchased()).toBe(true);
    expect(billing.isAcknowledged).toBe(true);
  });

  it.each(['cancelled', 'pending', 'failed'])('keeps the limit after "%s"', async (outcome) => {
    const { manager, billing, isPurchased } = await createFixture(outcome);

    expect(await startPurchase(manager.device, billing)).toBe(outcome);
    expect(isPurchased()).toBe(false);
  });

  it.each([
    { durationMs: 5_000, expectedStatus: 'unlocked' },
    { durationMs: 61_000, expectedStatus: 'locked' },
  ])(
    'records a purchase that takes $durationMs ms, and leaves the app $expectedStatus',
    async ({ durationMs, expectedStatus }) => {
      const { device, manager, billing, isPurchased } = await createFixture();
      manager.device.autoLock.startMonitoring();
      jest.spyOn(billing, 'buy').mockImplementation(async () => {
        device.lifecycle.openSystemUi();
        await device.clock.advanceTime(durationMs);
        await device.lifecycle.enterForeground();
        return 'purchased';
      });

      await startPurchase(manager.device, billing);

      expect(manager.state.getValue().status).toBe(expectedStatus);
      expect(isPurchased()).toBe(true);
    },
  );

  it('does not acknowledge a purchase that it could not store', async () => {
    const { device, manager, billing } = await createFixture();
    device.disk.remainingWriteCount = 1;

    await expect(startPurchase(manager.device, billing)).rejects.toThrow('SQLITE_FULL');
    expect(billing.isAcknowledged).toBe(false);
  });
});

describe('resumePurchase', () => {
  it('does not contact the store before a purchase is started', async () => {
    const { manager, billing } = await createFixture();
    const getStatus = jest.spyOn(billing, 'getStatus');

    await resumePurchase(manager.device, billing);

    expect(getStatus).not.toHaveBeenCalled();
  });

  it('does not contact the store after the acknowledgement', async () => {
    const { manager, billing } = await createFixture();
    await startPurchase(manager.device, billing);
    const getStatus = jest.spyOn(billing, 'getStatus');

    await resumePurchase(manager.device, billing);

    expect(getStatus).not.toHaveBeenCalled();
  });

  it('records and acknowledges a pending purchase once it is paid', async () => {
    const { manager, billing, isPurchased } = await createFixture('pending');
    await startPurchase(manager.device, billing);
    billing.completePayment();

    await resumePurchase(manager.device, billing);

    expect(isPurchased()).toBe(true);
    expect(billing.isAcknowledged).toBe(true);
  });

  it('retries a failed acknowledgement', async () => {
    const { manager, billing } = await createFixture();
    jest.spyOn(billing, 'acknowledgePurchase').mockResolvedValueOnce('failed');
    await startPurchase(manager.device, billing);

    await resumePurchase(manager.device, billing);

    expect(billing.isAcknowledged).toBe(true);
  });

  it('records a purchase whose result was lost with the process', async () => {
    const { device, manager, billing } = await createFixture();
    jest.spyOn(billing, 'buy').mockReturnValue(new Promise(() => {}));
    void startPurchase(manager.device, billing);
    await manager.close();
    billing.completePayment();
    const restartedManager = await SessionManager.open(device);

    await resumePurchase(restartedManager.device, billing);

    expect(restartedManager.device.registry.content.getValue().settings.purchased).toBe(true);
  });
});

describe('restorePurchase', () => {
  it("records the store account's purchase", async () => {
    const { manager, billing, isPurchased } = await createFixture();
    billing.completePayment();

    await restorePurchase(manager.device, billing);

    expect(isPurchased()).toBe(true);
  });

  it('keeps a purchase that this store does not know', async () => {
    const { device, manager } = await createTestBook({ purchased: true });

    expect(await restorePurchase(manager.device, device.billing)).toBe('notPurchased');
    expect(manager.device.registry.content.getValue().settings.purchased).toBe(true);
  });
});
