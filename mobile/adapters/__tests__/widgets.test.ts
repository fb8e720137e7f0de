import { shortcutsModule } from '../../../native/modules/shortcuts';
import { phoneWidgets } from '../widgets';

jest.mock('../../../native/modules/shortcuts', () => ({
  shortcutsModule: {
    publishConfiguration: jest.fn(),
    takePendingLink: jest.fn(() => null),
    addListener: jest.fn(),
  },
}));

it('reports the link that launched the app', () => {
  const listener = jest.fn();
  shortcutsModule.takePendingLink.mockReturnValueOnce('latchbook://new/note');

  phoneWidgets.subscribe(listener);

  expect(listener.mock.calls).toEqual([['latchbook://new/note']]);
});

it('reports a link that is opened while the app runs', () => {
  const listener = jest.fn();
  phoneWidgets.subscribe(listener);
  const [, emitLinkOpened] = shortcutsModule.addListener.mock.lastCall;

  shortcutsModule.takePendingLink.mockReturnValueOnce('latchbook://new/password');
  emitLinkOpened();

  expect(listener.mock.calls).toEqual([['latchbook://new/password']]);
});

it('publishes the configuration as JSON', async () => {
  await phoneWidgets.publishConfiguration({ widget: [] });

  expect(shortcutsModule.publishConfiguration).toHaveBeenCalledWith('{"widget":[]}');
});
