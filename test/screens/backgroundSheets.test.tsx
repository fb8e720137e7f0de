import fs from 'node:fs';
import { basename, join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { FakeTextModel } from '../../dev/fakes/fakeTextModel';
import { Sheet } from '../../mobile/components/sheet/Sheet';
import { RecordStore } from '../../src/storage/recordStore';
import { FakeClock } from '../fakes/fakeClock';
import { createPhone, fillField, pressButton, selectTab, unlockBook } from '../support/appDriver';
import {
  inspectInBackground,
  launchWithPrivateBook,
  listSettledTexts,
  openRoute,
  PRIVATE_TEXT,
} from '../support/backgroundDriver';
import { registerCleanup } from '../support/cleanup';
import { logFlow } from '../support/recordsDriver';

const MOBILE_DIRECTORY = join(__dirname, '../../mobile');

function startForm(routeName, fieldLabel) {
  return async () => {
    await openRoute(routeName);
    await fillField(fieldLabel, PRIVATE_TEXT);
  };
}

async function logDamagedCycleDay() {
  await selectTab('Records');
  await logFlow('1 March 2027');
  const readRecord = jest
    .spyOn(RecordStore.prototype, 'readRecord')
    .mockResolvedValue({ status: 'damaged' });
  registerCleanup(() => readRecord.mockRestore());
}

const startNote = startForm('NoteEditor', 'Entry');
const startPassword = startForm('PasswordForm', 'Title');
const openNotesTab = () => selectTab('Notes');
const openMeTab = () => selectTab('Me');

/** Sheets that reopen after an unlock, by source file. `buttonName` opens one from its parent screen. */
const RESTORED_SHEETS = {
  CycleDayForm: {
    openParent: () => selectTab('Records'),
    buttonName: /^Log today/,
    fieldLabel: 'Note',
  },
  CycleDaySheet: { openParent: logDamagedCycleDay, buttonName: /^1 March 2027/ },
  DatePickerSheet: { openParent: startNote, buttonName: /^Change date/ },
  FolderFormSheet: {
    openParent: () => pressButton('Filter by folder'),
    buttonName: 'New folder',
    fieldLabel: 'Folder name',
  },
  FolderSheet: { openParent: openNotesTab, buttonName: 'Filter by folder' },
  MoodSheet: { openParent: startNote, buttonName: 'Mood' },
  TagFilterSheet: { openParent: openNotesTab, buttonName: 'Filter by tag' },
  TagSheet: { openParent: startNote, buttonName: 'Tags', fieldLabel: 'Add a tag' },
};

/** Sheets that ask a question or show a secret, and so stay closed after an unlock. */
const DISMISSED_SHEETS = {
  CameraSheet: {
    openParent: startForm('DocumentForm', 'Name'),
    buttonName: 'Add front photo',
    adapters: { photoLibrary: undefined },
  },
  DecisionSheet: { openParent: startPassword, buttonName: 'Back' },
  GeneratorSheet: { openParent: startPassword, buttonName: 'Make a password' },
  MenuSheet: { openParent: startNote, buttonName: 'Entry options' },
  PasswordSheet: { openParent: openMeTab, buttonName: 'New recovery code', fieldLabel: 'Password' },
  PaywallSheet: { openParent: openMeTab, buttonName: /^Purchase/, purchased: false },
  PhotoViewer: {
    openParent: ({ document }) => openRoute('DocumentDetail', { recordId: document }),
    buttonName: 'Show front photo',
  },
  useCurrencyPrompt: { openParent: startForm('TransactionForm', 'Note'), buttonName: /^Currency/ },
  useRestorePurchaseFromBackup: {
    openParent: openMeTab,
    buttonName: 'Restore purchase',
    purchased: false,
    adapters: { billing: undefined },
  },
  WritingHelpSheet: {
    openParent: startNote,
    buttonName: 'Writing help',
    adapters: {
      textModel: Object.assign(new FakeTextModel(new FakeClock()), { outcome: 'pending' }),
    },
  },
};

function listSheetFileNames() {
  return fs
    .readdirSync(MOBILE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx'))
    .filter((path) => /<Sheet\s/.test(fs.readFileSync(join(MOBILE_DIRECTORY, path), 'utf8')))
    .map((path) => basename(path, '.tsx'));
}

async function launchOnParentScreen({ openParent, adapters, purchased }) {
  const book = await launchWithPrivateBook({
    device: { ...createPhone(), ...adapters },
    purchased,
  });
  await openParent(book.recordIds);
  return book;
}

async function openSheet({ buttonName, fieldLabel }) {
  await pressButton(buttonName);
  if (fieldLabel) await fillField(fieldLabel, `${PRIVATE_TEXT}2`);
  expect(screen.UNSAFE_queryAllByType(Sheet)).not.toHaveLength(0);
}

it('has a case for every file that renders a sheet', () => {
  const caseNames = Object.keys({ ...RESTORED_SHEETS, ...DISMISSED_SHEETS });

  expect(caseNames.sort()).toEqual(listSheetFileNames().sort());
});

it.each(Object.entries(RESTORED_SHEETS))(
  '%s is replaced by Lock in the background, and returns unchanged',
  async (_, sheetCase) => {
    const { device, lockScreenTexts } = await launchOnParentScreen(sheetCase);
    await openSheet(sheetCase);
    const expectedTexts = await listSettledTexts(device);

    const background = await inspectInBackground(device);
    await unlockBook();

    expect(background).toEqual({ texts: lockScreenTexts, privateStrings: [] });
    expect(await listSettledTexts(device)).toEqual(expectedTexts);
  },
);

it.each(Object.entries(DISMISSED_SHEETS))(
  '%s is replaced by Lock in the background, and its parent screen returns unchanged',
  async (_, sheetCase) => {
    const { device, lockScreenTexts } = await launchOnParentScreen(sheetCase);
    const expectedTexts = await listSettledTexts(device);
    await openSheet(sheetCase);

    const background = await inspectInBackground(device);
    await unlockBook();

    expect(background).toEqual({ texts: lockScreenTexts, privateStrings: [] });
    expect(await listSettledTexts(device)).toEqual(expectedTexts);
  },
);
