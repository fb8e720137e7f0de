import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDay,
  getMonthOfDay,
  toCalendarDay,
} from '../../src/common/calendarDay';
import type { RecordContent } from '../../src/records/record';
import type { Session } from '../../src/session/session';
import { storePhoto } from '../../src/vault/photoFiles';
import { addRecords } from './addRecords';
import { renderSamplePhoto, SAMPLE_BACK_URI, SAMPLE_FRONT_URI } from './samplePhotos';

const CARDS = [
  { bankName: 'Harbour Bank', number: '4000000000014821', remainingMonths: 30, colorIndex: 0 },
  {
    bankName: 'Meadow Credit Union',
    number: '5100000000057305',
    remainingMonths: 0,
    colorIndex: 1,
  },
  { bankName: 'Northgate Travel', number: '370000000001190', remainingMonths: -4, colorIndex: 5 },
];

const DOCUMENTS = [
  { documentType: 'idCard', name: 'Robin Ashdown', number: 'A1402759', remainingDays: 1_400 },
  { documentType: 'passport', name: 'Sam Ashdown', number: 'PX2207314', remainingDays: 45 },
  { documentType: 'insurance', name: 'Travel cover', number: '80 276 001 442', remainingDays: 300 },
] as const;

const DOCUMENT_VALIDITY_DAYS = 1_826;

const OTHER_ITEMS: RecordContent<'other'>[] = [
  { type: 'other', title: 'Bike lock', fields: [{ name: 'Combination', value: '7204' }], note: '' },
  {
    type: 'other',
    title: 'Studio',
    fields: [
      { name: 'Door code', value: '4471#' },
      { name: 'Alarm', value: '902816' },
    ],
    note: 'The alarm panel is behind the coats.',
  },
];

function buildCards(today: CalendarDay): RecordContent<'card'>[] {
  return CARDS.map(({ remainingMonths, ...card }) => ({
    ...card,
    type: 'card',
    holder: 'Robin Ashdown',
    expiryMonth: addCalendarMonths(getMonthOfDay(today), remainingMonths),
    note: '',
  }));
}

async function buildDocuments(
  session: Session,
  today: CalendarDay,
): Promise<RecordContent<'document'>[]> {
  const photoFront = await storePhoto(session, await renderSamplePhoto(SAMPLE_FRONT_URI));
  const photoBack = await storePhoto(session, await renderSamplePhoto(SAMPLE_BACK_URI));
  return DOCUMENTS.map(({ remainingDays, ...item }) => ({
    ...item,
    type: 'document',
    issueDate: addCalendarDays(today, remainingDays - DOCUMENT_VALIDITY_DAYS),
    expiryDate: addCalendarDays(today, remainingDays),
    photoFront: item.documentType === 'idCard' ? photoFront : null,
    photoBack: item.documentType === 'idCard' ? photoBack : null,
  }));
}

export async function addSampleVaultItems(session: Session): Promise<void> {
  const today = toCalendarDay(session.device.adapters.clock.getTimeMs());
  await addRecords(session, [
    ...buildCards(today),
    ...(await buildDocuments(session, today)),
    ...OTHER_ITEMS,
  ]);
}
