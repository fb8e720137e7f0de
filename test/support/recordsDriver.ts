import { pressButton, selectTab } from './appDriver';

/** `dateLabel` is the start of a calendar cell's label, such as "1 March 2027". */
export async function openCycleDay(dateLabel: string) {
  await pressButton(new RegExp(`^${dateLabel}`));
}

export async function logFlow(dateLabel: string, flowLabel = 'Medium') {
  await openCycleDay(dateLabel);
  await selectTab(flowLabel);
  await pressButton('Save');
}

export async function openRecycleBin() {
  await selectTab('Me');
  await pressButton(/^Recycle bin/);
}
