import type { DevMenu } from './devMenu';
import { FakeTransport, type Packet } from './fakes/fakeTransport';

const SLOW_BYTES_PER_MS = 2;

/** Joins the preview's windows into one network. */
export function createWindowTransport(menu: DevMenu): FakeTransport {
  const channel = new BroadcastChannel('transport');
  const transport = new FakeTransport((packet) => channel.postMessage(packet));
  channel.onmessage = ({ data }: MessageEvent<Packet>) => transport.receivePacket(data);

  // A hidden tab would lock, so the second device gets a window of its own.
  menu.addAction('Open a second device', () =>
    window.open('/?device=second', 'second', 'width=390,height=844'),
  );
  menu.addChoice('Wi-Fi', ['on', 'slow', 'blocked', 'off'], (value) => {
    transport.isOnWifi = value !== 'off';
    transport.canListen = value !== 'blocked';
    transport.bytesPerMs = value === 'slow' ? SLOW_BYTES_PER_MS : Infinity;
    transport.dropConnections();
  });
  return transport;
}
