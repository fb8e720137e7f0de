import { screen } from '@testing-library/react-native';
import { isValidElement } from 'react';

import { createPhone, launchApp, pressButton, selectTab, unlockBook } from '../support/appDriver';
import { createBookWithDecoy, DECOY_PASSWORD } from '../support/decoyBook';
import { buildCycleDay } from '../support/logRecords';
import { buildNote, buildPasswordItem } from '../support/records';
import { createTestBook, relockBook, TEST_PASSWORD } from '../support/testBook';
import { buildTransaction } from '../support/transactions';

const TAB_NAMES = ['Notes', 'Vault', 'Records', 'Me'];
const RECORDS = [buildNote(), buildPasswordItem(), buildCycleDay('2027-03-01'), buildTransaction()];

/** Omits what differs between any two launches: route keys and the values of `useId`. */
function serializeTree() {
  const omitProp = (name, value) =>
    name === 'screenId' || isValidElement(value) ? undefined : value;
  return JSON.stringify(screen.toJSON(), omitProp, 1).replace(/_r_\w+?_/g, '');
}

/** Returns the first text of each control that has one. */
function listTitles(role) {
  return screen.getAllByRole(role).flatMap((control) =>
    control
      .findAllByType('Text')
      .slice(0, 1)
      .map((text) => text.props.children),
  );
}

/** Visits whichever segments and Me rows exist, so that a new screen is compared too. */
async function captureTrees(createBook, password) {
  const { device, manager } = await createBook({ device: createPhone(), purchased: false });
  const { records } = await relockBook(manager, password);
  for (const [index, content] of RECORDS.entries())
    await records.saveRecord(String(index).repeat(32), content);
  await manager.close();
  await launchApp(device);
  await unlockBook(password);

  const trees = {};
  for (const tabName of TAB_NAMES) {
    await selectTab(tabName);
    trees[tabName] = serializeTree();
    for (const segmentName of listTitles('tab').filter((name) => !TAB_NAMES.includes(name))) {
      await selectTab(segmentName);
      trees[segmentName] = serializeTree();
    }
  }
  for (const rowTitle of listTitles('button')) {
    await pressButton(new RegExp(`^${rowTitle}`));
    trees[rowTitle] = serializeTree();
    if (screen.queryByLabelText(/^(Back|Close)$/)) await pressButton(/^(Back|Close)$/);
  }
  screen.unmount();
  return trees;
}

it('renders a decoy exactly like a primary with the same content and no decoy', async () => {
  const primaryTrees = await captureTrees(createTestBook, TEST_PASSWORD);

  const decoyTrees = await captureTrees(createBookWithDecoy, DECOY_PASSWORD);

  expect(Object.keys(decoyTrees)).toEqual(
    expect.arrayContaining(['Insights', 'Decoy password', 'Backup and restore']),
  );
  expect(decoyTrees).toEqual(primaryTrees);
});
