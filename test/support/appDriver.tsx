import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '../../mobile/App';
import type { RecordContent } from '../../src/records/record';
import type { PhonePlatform } from '../fakes/fakeLifecycle';
import { addRecords } from './records';
import { createTestBook, TEST_PASSWORD } from './testBook';
import { createTestDevice, type TestDevice } from './testDevice';

/** Waits for storage jobs, and the renders that they cause, to finish. */
async function waitUntilSettled() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  // A list that has just mounted sets state in the next frame.
  await act(() => new Promise(requestAnimationFrame));
}

/** A fresh install on the platform of the current Jest preset. */
export function createPhone() {
  return createTestDevice(Platform.OS as PhonePlatform);
}

export async function launchApp(device: TestDevice) {
  const onReady = jest.fn();
  render(<App adapters={device} onReady={onReady} />);
  while (onReady.mock.calls.length === 0) await waitUntilSettled();
}

/** Stores a book through the core, then launches the app and unlocks it. */
export async function launchWithBook(
  contents: RecordContent[] = [],
  { device = createPhone(), purchased = true } = {},
) {
  const { manager, session, recoveryWords } = await createTestBook({ device, purchased });
  const recordIds = await addRecords(session, contents);
  await manager.close();
  await launchApp(device);
  await unlockBook();
  return { device, recordIds, recoveryWords };
}

/** Simulates process death: nothing more reaches the disk, and a new instance starts. */
export async function killAndRelaunchApp(device: TestDevice) {
  device.disk.remainingWriteCount = 0;
  screen.unmount();
  await waitUntilSettled();
  device.disk.remainingWriteCount = Infinity;
  await launchApp(device);
}

/** Presses the first match: an empty state repeats the + button's label. */
export async function pressButton(name: string | RegExp, role = 'button') {
  const [element] = await screen.findAllByRole(role, { name });
  fireEvent.press(element);
  await waitUntilSettled();
}

export async function selectTab(name: string) {
  await pressButton(name, 'tab');
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitUntilSettled();
}

/** Submits a password with the given button, and waits for its derivation. */
export async function submitPassword(password: string, buttonName = 'Unlock') {
  await fillField('Password', password);
  await pressButton(buttonName);
  await waitUntilIdle();
}

/** Waits until no button shows its spinner. */
export async function waitUntilIdle() {
  while (screen.queryByRole('button', { busy: true })) await waitUntilSettled();
  await waitUntilSettled();
}

export async function unlockBook(password = TEST_PASSWORD) {
  await submitPassword(password);
  expect(screen.queryByText('Forgot password?')).toBeNull();
}

export async function advanceTime(device: TestDevice, durationMs: number) {
  await act(() => device.clock.advanceTime(durationMs));
}

export async function leaveAndReturn(device: TestDevice, durationMs = 1_000) {
  await act(async () => device.lifecycle.enterBackground());
  await advanceTime(device, durationMs);
  await act(() => device.lifecycle.enterForeground());
}

/** Returns every string in the rendered tree, hidden screens and input values included. */
export function getRenderedStrings(): string {
  const propValues = screen.UNSAFE_root.findAll(() => true).flatMap((node) =>
    Object.values(node.props ?? {}).flat(),
  );
  return propValues.filter((value) => typeof value === 'string').join('\n');
}

export async function readRecoveryWords() {
  const rows = await screen.findAllByLabelText(/^Word \d+: /);
  return rows.map(
    (row) => (row.props['aria-label'] ?? row.props.accessibilityLabel).split(': ')[1],
  );
}

export async function confirmRecoveryWords(words: string[]) {
  await pressButton('I wrote it down');
  for (const field of await screen.findAllByLabelText(/^Word \d+$/)) {
    const label = field.props['aria-label'];
    await fillField(label, words[Number(label.replace('Word ', '')) - 1]);
  }
  await pressButton('Finish');
}

export async function enterNewPassword(label: string, password: string, buttonName: string) {
  await fillField(label, password);
  await fillField('Type it again', password);
  await pressButton(buttonName);
  await waitUntilIdle();
}
