import { screen } from '@testing-library/react-native';

import { routeTable } from '../../mobile/navigation/routes';
import {
  createPhone,
  fillField,
  launchApp,
  pressButton,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import {
  inspectInBackground,
  launchWithPrivateBook,
  listMountedTexts,
  listSettledTexts,
  openRoute,
  PRIVATE_TEXT,
} from '../support/backgroundDriver';
import { createTestBook, TEST_PASSWORD } from '../support/testBook';

interface RouteCase {
  params?: object;
  /** The record of `launchWithPrivateBook` that the route shows. */
  recordName?: string;
  /** A field whose typed text must survive the lock. */
  fieldLabel?: string;
  /** The route asks for the password, and must ask again after the lock. */
  isGated?: boolean;
}

const UNLOCKED_CASES: Record<keyof typeof routeTable.unlocked, RouteCase> = {
  Home: {},
  NoteDetail: { recordName: 'note' },
  NoteEditor: { fieldLabel: 'Entry' },
  YearInReview: {},
  PasswordDetail: { recordName: 'password' },
  PasswordForm: { recordName: 'password', fieldLabel: 'Username' },
  CardDetail: { recordName: 'card' },
  CardForm: { fieldLabel: 'Bank name' },
  DocumentDetail: { recordName: 'document' },
  DocumentForm: { recordName: 'document', fieldLabel: 'Number' },
  OtherItemDetail: { recordName: 'other' },
  OtherItemForm: { fieldLabel: 'Title' },
  IntimacyForm: { fieldLabel: 'Place' },
  RecycleBin: {},
  TransactionForm: { fieldLabel: 'Note' },
  LabelList: { params: { group: 'expense' } },
  LabelForm: { params: { group: 'account' }, fieldLabel: 'Name' },
  Decoy: {},
  DecoyPassword: { isGated: true },
  TitleSearch: { fieldLabel: 'Search all titles' },
  About: {},
  Language: {},
  Licenses: {},
  Backup: {},
  CreateBackup: { isGated: true },
  RestoreBackup: { params: {}, isGated: true },
  Transfer: {},
  SendBook: { isGated: true },
  ReceiveBook: { params: {}, isGated: true },
  ExistingBook: {},
  Watch: {},
  Widget: {},
  DesktopGuide: {},
  ChangePassword: { isGated: true },
  NewRecoveryCode: {},
};

/** Credentials are never drafted, so the text typed into `fieldLabel` must be dropped. */
const CLOSED_CASES = {
  Welcome: {},
  Language: { buttonName: /English/ },
  SetupPassword: { buttonName: 'Start a new book', fieldLabel: 'Password' },
  Lock: { fieldLabel: 'Password' },
  Recovery: { buttonName: 'Forgot password?', fieldLabel: 'Recovery code' },
};

const unlockedCases = Object.entries(UNLOCKED_CASES);
const { setup, locked, unlocked } = routeTable;
const screensByRoute = { ...setup, ...locked, ...unlocked };

it('has a case for every route', () => {
  const caseNames = [CLOSED_CASES, UNLOCKED_CASES].flatMap(Object.keys);

  expect(caseNames.sort()).toEqual(Object.values(routeTable).flatMap(Object.keys).sort());
});

it.each(unlockedCases.filter(([, { isGated }]) => !isGated))(
  '%s is replaced by Lock in the background, and returns unchanged',
  async (name, { params, recordName, fieldLabel }) => {
    const { device, lockScreenTexts, recordIds } = await launchWithPrivateBook();
    await openRoute(name, recordName ? { recordId: recordIds[recordName] } : params);
    if (fieldLabel) await fillField(fieldLabel, PRIVATE_TEXT);
    const expectedTexts = await listSettledTexts(device);

    const background = await inspectInBackground(device);
    await unlockBook();

    expect(background).toEqual({ texts: lockScreenTexts, privateStrings: [] });
    expect(screen.UNSAFE_queryAllByType(screensByRoute[name])).toHaveLength(1);
    expect(await listSettledTexts(device)).toEqual(expectedTexts);
  },
);

it.each(unlockedCases.filter(([, { isGated }]) => isGated))(
  '%s is replaced by Lock in the background, and returns to its password check',
  async (name, { params }) => {
    const { device, lockScreenTexts } = await launchWithPrivateBook();
    await openRoute(name, params);
    const expectedTexts = listMountedTexts();
    await submitPassword(TEST_PASSWORD, 'Continue');

    const background = await inspectInBackground(device);
    await unlockBook();

    expect(background).toEqual({ texts: lockScreenTexts, privateStrings: [] });
    expect(listMountedTexts()).toEqual(expectedTexts);
  },
);

it.each(Object.entries(CLOSED_CASES))(
  '%s stays open in the background, without any typed credential',
  async (name, { buttonName, fieldLabel }) => {
    const device = createPhone();
    if (name in locked) await (await createTestBook({ device })).manager.close();
    await launchApp(device);
    if (buttonName) await pressButton(buttonName);
    const expectedTexts = listMountedTexts();
    if (fieldLabel) await fillField(fieldLabel, PRIVATE_TEXT);

    const background = await inspectInBackground(device);

    expect(background).toEqual({ texts: expectedTexts, privateStrings: [] });
    expect(screen.UNSAFE_queryAllByType(screensByRoute[name])).toHaveLength(1);
  },
);
