import { createEmptyNote } from '../notes/noteContent';
import type { RecordContent } from '../records/record';
import { getExpenseDefaults } from '../spending/transactionDefaults';
import type { RecordStore } from '../storage/recordStore';
import type { SummaryLists } from '../storage/summaryIndex';
import type { Capture } from './capture';

function buildRecordContent(capture: Capture, lists: SummaryLists): RecordContent {
  const { content, createdAtMs, localDate, localTime } = capture;
  if (content.kind === 'note') {
    return {
      ...createEmptyNote(createdAtMs),
      body: content.text,
      createdDate: localDate,
      createdTime: localTime,
    };
  }
  return {
    type: 'transaction',
    direction: 'expense',
    amountMinor: content.amountMinor,
    currency: content.currency,
    ...getExpenseDefaults(lists),
    date: localDate,
    note: '',
  };
}

/** Writes the entry and its receipt atomically, unless `captureId` already has a receipt. */
export function applyCapture(records: RecordStore, captureId: string, capture: Capture) {
  return records.runTransaction(async (transaction) => {
    const receipt = await transaction.readRecord(captureId);
    if (receipt.status !== 'missing') return { status: 'duplicate' };

    const timestamps = {
      createdAt: new Date(capture.createdAtMs).toISOString(),
      updatedAt: transaction.timestamp,
      deletedAt: null,
    };
    const content = buildRecordContent(capture, await transaction.loadAllSummaries());
    transaction.putRecord({ ...content, id: records.createRecordId(), ...timestamps });
    transaction.putRecord({ type: 'captureReceipt', id: captureId, ...timestamps });
    return { status: 'applied' };
  });
}
