import { EventEmitter } from 'node:events';

import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import TcpSocket from 'react-native-tcp-socket';

import { CameraQrScanner } from '../CameraQrScanner';
import { createPhoneTransport } from '../transport';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('react-native-tcp-socket', () => ({ createConnection: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  NetInfoStateType: { wifi: 'wifi' },
  configure: jest.fn(),
  fetch: jest.fn(),
}));

/** Connects through a mocked socket that never completes a write. */
async function connectMockSocket() {
  const socket = Object.assign(new EventEmitter(), {
    write: jest.fn(),
    pause: jest.fn(),
    resume: jest.fn(),
  });
  TcpSocket.createConnection.mockImplementation((_, onConnect) => socket.on('connect', onConnect));
  const connecting = createPhoneTransport().connect({ host: '192.168.1.20', port: 50_000 });
  socket.emit('connect');
  return { socket, connection: await connecting };
}

it("turns off NetInfo's Internet reachability requests", () => {
  createPhoneTransport();

  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

it.each([
  ['192.168.1.20', '192.168.1.20'],
  ['0.0.0.0', null],
  ['203.0.113.5', null],
  [undefined, null],
])('reports the Wi-Fi address %s as %s', async (ipAddress, expected) => {
  NetInfo.fetch.mockResolvedValue({ type: 'wifi', details: { ipAddress } });

  expect(await createPhoneTransport().getLocalHost()).toBe(expected);
});

it('pauses the socket while its data is unread', async () => {
  const { socket, connection } = await connectMockSocket();

  socket.emit('data', new Uint8Array(2_000_000));
  await connection.readBytes(2_000_000);
  expect(socket.pause).toHaveBeenCalled();
  expect(socket.resume).not.toHaveBeenCalled();

  void connection.readBytes(1);
  expect(socket.resume).toHaveBeenCalled();
});

it('rejects a write that a close interrupts', async () => {
  const { socket, connection } = await connectMockSocket();
  const writing = connection.writeBytes(Uint8Array.of(1));

  socket.emit('close');

  await expect(writing).rejects.toThrow('The socket is closed');
});

it('passes on the text of a scanned QR code', () => {
  const onScan = jest.fn();
  render(<CameraQrScanner onScan={onScan} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: 'ABCD' });

  expect(onScan).toHaveBeenCalledWith('ABCD');
});
