import type { CoreAdapters } from '../src/ports/adapters';
import type { DevMenu } from './devMenu';
import { FakeTransport, type Packet } from './fakes/fakeTransport';

const SECOND_DEVICE = 'second-device';
const SLOW_BYTES_PER_MS = 2;

type StorageAdapters = Pick<CoreAdapters, 'files' | 'openDatabase'>;

/** Windows of one origin share their storage, so the second device's is kept in a subdirectory. */
export function selectDeviceStorage({ files, openDatabase }: StorageAdapters): StorageAdapters {
  if (!new URLSearchParams(location.search).has(SECOND_DEVICE)) return { files, openDatabase };
  const resolvePath = (path: string) => `${SECOND_DEVICE}/${path}`;
  return {
    openDatabase: (path) => openDatabase(resolvePath(path)),
    files: {
      createDirectory: (path) => files.createDirectory(resolvePath(path)),
      listDirectory: (path) => files.listDirectory(resolvePath(path)),
      deleteDirectory: (path) => files.deleteDirectory(resolvePath(path)),
      readFile: (path) => files.readFile(resolvePath(path)),
      writeFile: (path, bytes) => files.writeFile(resolvePath(path), bytes),
      deleteFile: (path) => files.deleteFile(resolvePath(path)),
    },
  };
}

/** Joins the preview's windows into one network. */
export function createWindowTransport(menu: DevMenu): FakeTransport {
  const channel = new BroadcastChannel('transport');
  const transport = new FakeTransport((packet) => channel.postMessage(packet));
  channel.onmessage = ({ data }: MessageEvent<Packet>) => transport.receivePacket(data);

  // A hidden tab would lock, so the second device gets a window of its own.
  menu.addAction('Open a second device', () =>
    window.open(`/?${SECOND_DEVICE}`, SECOND_DEVICE, 'width=390,height=844'),
  );
  menu.addChoice('Wi-Fi', ['on', 'slow', 'off'], (value) => {
    transport.isOnWifi = value !== 'off';
    transport.bytesPerMs = value === 'slow' ? SLOW_BYTES_PER_MS : Infinity;
    transport.dropConnections();
  });
  return transport;
}
