import { storeBilling } from '../../../native/modules/billing';
import { phoneBilling } from '../billing';

jest.mock('../../../native/modules/billing', () => ({ storeBilling: {} }));

const PURCHASE = { token: 'token-1', state: 'purchased', isAcknowledged: false };

beforeEach(() => {
  const createFailingCall = () => jest.fn().mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));
  Object.assign(storeBilling, {
    getPrice: createFailingCall(),
    getPurchases: createFailingCall(),
    launchPurchase: createFailingCall(),
    syncPurchases: createFailingCall(),
    acknowledgePurchase: createFailingCall(),
  });
});

it.each([
  ['getPrice', null],
  ['getStatus', 'failed'],
  ['buy', 'failed'],
  ['restore', 'failed'],
  ['acknowledgePurchase', 'failed'],
])('resolves %s to %s on a store error', async (methodName, expectedResult) => {
  expect(await phoneBilling[methodName]()).toBe(expectedResult);
});

it("returns the store's own price for the product", async () => {
  storeBilling.getPrice.mockResolvedValue('14,99 €');

  expect(await phoneBilling.getPrice()).toBe('14,99 €');
  expect(storeBilling.getPrice).toHaveBeenCalledWith('app.latchbook.unlimited');
});

it.each([
  [[], 'notPurchased'],
  [['unverified'], 'notPurchased'],
  [['pending'], 'pending'],
  [['pending', 'purchased'], 'purchased'],
])('reports purchase states %j as %s', async (states, expectedStatus) => {
  storeBilling.getPurchases.mockResolvedValue(states.map((state) => ({ ...PURCHASE, state })));

  expect(await phoneBilling.getStatus()).toBe(expectedStatus);
});

describe('buy', () => {
  it.each([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
    ['unverified', 'failed'],
  ])('reports outcome %s as %s', async (outcome, expectedResult) => {
    storeBilling.launchPurchase.mockResolvedValue(outcome);

    expect(await phoneBilling.buy()).toBe(expectedResult);
  });

  it.each(['purchased', 'pending'])(
    'reports an already owned %s product as such',
    async (state) => {
      storeBilling.launchPurchase.mockResolvedValue('alreadyOwned');
      storeBilling.getPurchases.mockResolvedValue([{ ...PURCHASE, state }]);

      expect(await phoneBilling.buy()).toBe(state);
    },
  );
});

describe('restore', () => {
  it('skips the sync when the purchase is already known', async () => {
    storeBilling.getPurchases.mockResolvedValue([PURCHASE]);

    expect(await phoneBilling.restore()).toBe('purchased');
    expect(storeBilling.syncPurchases).not.toHaveBeenCalled();
  });

  it('finds a purchase that the sync adds', async () => {
    storeBilling.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([PURCHASE]);
    storeBilling.syncPurchases.mockResolvedValue('synced');

    expect(await phoneBilling.restore()).toBe('purchased');
  });

  it('reports a dismissed sign-in as cancelled', async () => {
    storeBilling.getPurchases.mockResolvedValue([]);
    storeBilling.syncPurchases.mockResolvedValue('cancelled');

    expect(await phoneBilling.restore()).toBe('cancelled');
  });
});

describe('acknowledgePurchase', () => {
  it.each([
    ['a new purchase', PURCHASE, 'acknowledged', [['token-1']]],
    ['an acknowledged purchase', { ...PURCHASE, isAcknowledged: true }, 'acknowledged', []],
    ['a pending purchase', { ...PURCHASE, state: 'pending' }, 'failed', []],
  ])('handles %s', async (_, purchase, expectedResult, expectedCalls) => {
    storeBilling.getPurchases.mockResolvedValue([purchase]);
    storeBilling.acknowledgePurchase.mockResolvedValue(undefined);

    expect(await phoneBilling.acknowledgePurchase()).toBe(expectedResult);
    expect(storeBilling.acknowledgePurchase.mock.calls).toEqual(expectedCalls);
  });
});

it('listens for purchase updates until unsubscribed', () => {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };
  storeBilling.addListener = jest.fn(() => subscription);

  phoneBilling.subscribe(listener)();

  expect(storeBilling.addListener).toHaveBeenCalledWith('onPurchasesUpdated', listener);
  expect(subscription.remove).toHaveBeenCalled();
});
