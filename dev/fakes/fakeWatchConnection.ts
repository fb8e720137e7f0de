import type { WatchLink, WatchLinkEvent } from '../../src/ports/watch';
import type { WatchClientAdapters } from '../../src/watch/watchClient';

/** `replyLost`: the phone handles each request, but the watch never learns that it did. */
type ConnectionMode = 'connected' | 'disconnected' | 'replyLost';

/** A plain object in tests, and `sessionStorage` in the preview, where it survives a reload. */
type Disk = Record<string, string>;

function createCaptureStore(disk: Disk, keyPrefix: string) {
  return {
    storeCapture: async (id: string, envelope: string) => void (disk[keyPrefix + id] = envelope),
    deleteCapture: async (id: string) => void delete disk[keyPrefix + id],
    listCaptures: async () =>
      Object.entries(disk)
        .filter(([key]) => key.startsWith(keyPrefix))
        .map(([key, envelope]) => ({ id: key.slice(keyPrefix.length), envelope })),
  };
}

/** Both native ends of the link, and the radio between them. */
export class FakeWatchConnection {
  private readonly listeners = new Set<(event: WatchLinkEvent) => void>();

  mode: ConnectionMode = 'connected';
  readonly watchLink: WatchLink;
  readonly watchAdapters: Pick<WatchClientAdapters, 'phoneLink' | 'configurationStorage'>;

  constructor(readonly disk: Disk = {}) {
    const { storeCapture: storeInInbox, ...inbox } = createCaptureStore(disk, 'phone/inbox/');
    this.watchLink = {
      ...inbox,
      isConnected: async () => this.mode !== 'disconnected',
      publishConfiguration: async (json) => void (disk['phone/configuration'] = json),
      subscribe: (listener) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
      },
    };
    this.watchAdapters = {
      configurationStorage: {
        getItem: async (key) => disk[`watch/${key}`] ?? null,
        setItem: async (key, value) => void (disk[`watch/${key}`] = value),
      },
      phoneLink: {
        ...createCaptureStore(disk, 'watch/outbox/'),
        fetchConfiguration: () => this.sendRequest(() => disk['phone/configuration'] ?? ''),
        lockPhone: () => this.sendRequest(() => this.emitEvent('lockRequested')),
        sendCapture: (id, envelope) =>
          this.sendRequest(async () => {
            await storeInInbox(id, envelope);
            this.emitEvent('captureStored');
          }),
      },
    };
  }

  setMode(mode: ConnectionMode): void {
    this.mode = mode;
    this.emitEvent('connectionChanged');
  }

  private async sendRequest<Reply>(handleRequest: () => Reply | Promise<Reply>): Promise<Reply> {
    const { mode } = this;
    if (mode === 'disconnected') throw new Error('Injected connection failure');
    const reply = await handleRequest();
    if (mode === 'replyLost') throw new Error('Injected reply loss');
    return reply;
  }

  private emitEvent(event: WatchLinkEvent): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
