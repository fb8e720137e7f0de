import { act, screen } from '@testing-library/react-native';

import { HomeScreen } from '../../mobile/navigation/HomeScreen';
import { moveToRecycleBin } from '../../src/recycleBin/recycleBin';
import { TITLE_SEARCH_PREFERENCE } from '../../src/search/titleSearchPreference';
import { issueRecoveryCode } from '../../src/session/recovery';
import { storePhoto } from '../../src/vault/photoFiles';
import { TEST_JPEG_BYTES } from '../fakes/fakePhotoLibrary';
import {
  advanceTime,
  createPhone,
  getRenderedStrings,
  launchApp,
  unlockBook,
  waitUntilIdle,
} from './appDriver';
import { addRecords, buildNote, buildPasswordItem } from './records';
import { createTestBook } from './testBook';
import type { TestDevice } from './testDevice';
import { buildCard, buildDocument, buildOtherItem } from './vaultRecords';

/** Part of every record of the book, and of everything that a test types. */
export const PRIVATE_TEXT = 'zqprivate';

const PRIVATE_CONTENT_PATTERN = new RegExp(`.*(${PRIVATE_TEXT}|data:image/jpeg).*`, 'g');

/** Returns the text, input values and labels of every mounted screen and sheet, hidden or not. */
export function listMountedTexts(): string[] {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string')
    .flatMap(({ props, children }) => [
      props['aria-label'] ?? props.accessibilityLabel,
      props.value,
      ...children,
    ])
    .filter((value) => typeof value === 'string');
}

/** Launches and unlocks a book in which every screen has something to show. */
export async function launchWithPrivateBook({ device = createPhone(), purchased = true } = {}) {
  const { manager, session } = await createTestBook({ device });
  const photoFront = await storePhoto(session, TEST_JPEG_BYTES);
  const [note, password, card, document, other, deletedNote] = await addRecords(session, [
    buildNote({ title: PRIVATE_TEXT, body: PRIVATE_TEXT, tags: [PRIVATE_TEXT] }),
    buildPasswordItem({ title: PRIVATE_TEXT, password: PRIVATE_TEXT }),
    buildCard({ bankName: PRIVATE_TEXT }),
    buildDocument({ name: PRIVATE_TEXT, photoFront }),
    buildOtherItem({ title: PRIVATE_TEXT }),
    buildNote({ title: PRIVATE_TEXT }),
    { type: 'folder', name: PRIVATE_TEXT },
  ]);
  await moveToRecycleBin(session.records, deletedNote);
  await session.preferences.setPreference(TITLE_SEARCH_PREFERENCE, true);
  await issueRecoveryCode(session);
  await manager.device.registry.applyChange(() => ({ settings: { purchased } }));
  await manager.close();

  await launchApp(device);
  const lockScreenTexts = listMountedTexts();
  await unlockBook();
  return { device, lockScreenTexts, recordIds: { note, password, card, document, other } };
}

export async function openRoute(name: string, params?: object) {
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;
  await act(async () => navigation.navigate(name, params));
  await waitUntilIdle();
}

/** Lets the pending drafts reach the disk first, because forms show their write status. */
export async function listSettledTexts(device: TestDevice): Promise<string[]> {
  await advanceTime(device, 1_000);
  return listMountedTexts();
}

/** Sends the app to the background and back, and returns what stayed mounted meanwhile. */
export async function inspectInBackground(device: TestDevice) {
  await act(async () => device.lifecycle.enterBackground());
  const texts = listMountedTexts();
  const privateStrings = getRenderedStrings().match(PRIVATE_CONTENT_PATTERN) ?? [];
  await act(() => device.lifecycle.enterForeground());
  return { texts, privateStrings };
}
