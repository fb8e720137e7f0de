import { act, fireEvent, screen } from '@testing-library/react-native';

import { receiveBook } from '../../src/transfer/receiveBook';
import { sendBook } from '../../src/transfer/sendBook';
import { decodeTransferCode, encodeTransferCode } from '../../src/transfer/transferCode';
import { FakeQrScanner } from '../fakes/FakeQrScanner';
import {
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import { buildImportOptions } from '../support/backups';
import { addRecords, buildNote } from '../support/records';
import { createTestBook, TEST_PASSWORD } from '../support/testBook';

const CODE_PATTERN = /^([0-9A-Z]{4}\s*){16}$/;

/** Opens a transfer screen in the app, on one fake network with a second book. */
async function openTransferAction(name, { purchased = true } = {}) {
  const peer = await createTestBook();
  const { device } = await launchWithBook([buildNote()], { purchased });
  device.transport.sendPacket = (packet) => peer.device.transport.receivePacket(packet);
  peer.device.transport.sendPacket = (packet) => device.transport.receivePacket(packet);
  await selectTab('Me');
  await pressButton('Move to another device');
  await pressButton(name);
  return { device, peer };
}

async function showCode() {
  const { device, peer } = await openTransferAction(/^Send this book/);
  await submitPassword(TEST_PASSWORD, 'Continue');
  const [, codeText] = (await screen.findByText(CODE_PATTERN)).props.children;
  const { code } = decodeTransferCode(codeText);
  const { transport } = peer.device;
  const runReceiver = () =>
    act(() => receiveBook(peer.session, { ...buildImportOptions(peer), transport, code }));
  return { device, runReceiver };
}

it('shows the paywall to a sender without the purchase', async () => {
  await openTransferAction(/^Send this book/, { purchased: false });

  expect(await screen.findByText('Room for everything')).toBeOnTheScreen();
});

it('stays awake until the receiver has acknowledged the book', async () => {
  const { device, runReceiver } = await showCode();
  expect(device.keepAwake.wakeLockCount).toBe(1);

  await runReceiver();

  expect(await screen.findByText('Your book has arrived')).toBeOnTheScreen();
  expect(device.keepAwake.wakeLockCount).toBe(0);
});

it('withdraws the code at a lock', async () => {
  const { device, runReceiver } = await showCode();

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.queryByText(CODE_PATTERN)).toBeNull();
  expect(await runReceiver()).toEqual({ status: 'unreachable' });
});

it('receives a scanned book without the purchase', async () => {
  const { peer } = await openTransferAction(/^Receive a book/, { purchased: false });
  await addRecords(peer.session, [buildNote({ title: 'From the other device' })]);
  const { code } = await new Promise((onCode) => {
    void sendBook(peer.session, { transport: peer.device.transport, onCode });
  });
  await submitPassword(TEST_PASSWORD, 'Continue');

  fireEvent(screen.UNSAFE_getByType(FakeQrScanner), 'scan', encodeTransferCode(code));
  await pressButton('Replace my book');

  expect(await screen.findByText('From the other device')).toBeOnTheScreen();
});
