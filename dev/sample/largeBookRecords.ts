import { wordlist as english } from '@scure/bip39/wordlists/english.js';
import { wordlist as french } from '@scure/bip39/wordlists/french.js';
import { wordlist as japanese } from '@scure/bip39/wordlists/japanese.js';

import { addCalendarDays, type CalendarDay } from '../../src/common/calendarDay';
import { DOCUMENT_TYPES } from '../../src/records/document';
import { MOODS } from '../../src/records/note';
import type { RecordContent } from '../../src/records/record';
import { DEFAULT_LABELS } from '../../src/spending/defaultLabels';
import { listSelectableLabels } from '../../src/spending/labels';
import type { SeededRandom } from './seededRandom';

/** The word lists are stored decomposed, whereas keyboards type composed characters. */
const VOCABULARIES = [english, english, french, japanese].map((words) =>
  words.map((word) => word.normalize('NFC')),
);
const LINE_MARKERS = ['', '', '', '', '', '## ', '> ', '- [ ] '];
const TAGS = english.slice(0, 60);
const CATEGORIES = listSelectableLabels(DEFAULT_LABELS, 'expense');
const ACCOUNTS = listSelectableLabels(DEFAULT_LABELS, 'account');

function generateWords(random: SeededRandom, maxWordCount: number, vocabulary = english): string {
  const length = 1 + random.getInteger(maxWordCount);
  return Array.from({ length }, () => random.pickItem(vocabulary)).join(' ');
}

/** Returns markdown lines of 30 words on average. */
export function generateBody(random: SeededRandom, lineCount: number, vocabulary = french): string {
  return Array.from({ length: lineCount }, () => {
    const emphasis = random.isOneIn(5) ? ` **${generateWords(random, 3, vocabulary)}**` : '';
    return `${random.pickItem(LINE_MARKERS)}${generateWords(random, 60, vocabulary)}${emphasis}.`;
  }).join('\n\n');
}

/** A note has about 200 words. One in 200 has about 3,000, and one in 20 is backdated. */
export function generateRandomNote(random: SeededRandom, day: CalendarDay): RecordContent<'note'> {
  const vocabulary = random.pickItem(VOCABULARIES);
  return {
    type: 'note',
    title: generateWords(random, 6, vocabulary),
    body: generateBody(random, random.isOneIn(200) ? 100 : 1 + random.getInteger(12), vocabulary),
    mood: random.pickItem(MOODS),
    folderId: null,
    tags: [random.pickItem(TAGS)],
    favourite: random.isOneIn(12),
    locked: random.isOneIn(50),
    createdDate: day,
    createdTime: `${10 + random.getInteger(14)}:30`,
    eventDate: random.isOneIn(20) ? addCalendarDays(day, -random.getInteger(1_000)) : null,
    capsuleOpenAt: null,
  };
}

function generateVaultItem(random: SeededRandom): RecordContent {
  const title = generateWords(random, 3, random.pickItem(VOCABULARIES));
  const name = generateWords(random, 1);
  const note = generateWords(random, 10);
  const number = String(4_000_000_000_000_000 + random.getInteger(1_000_000_000));
  switch (random.getInteger(20)) {
    case 0:
      return {
        type: 'card',
        bankName: title,
        holder: name,
        number,
        expiryMonth: '2040-09',
        colorIndex: random.getInteger(6),
        note,
      };
    case 1:
      return {
        type: 'document',
        documentType: random.pickItem(DOCUMENT_TYPES),
        name: title,
        number,
        issueDate: null,
        expiryDate: null,
        photoFront: null,
        photoBack: null,
      };
    case 2:
      return { type: 'other', title, fields: [{ name, value: number }], note };
    default:
      return {
        type: 'password',
        title,
        username: name,
        password: number,
        url: `${name}.test`,
        note,
      };
  }
}

/** Returns 59% notes, 20% transactions, 20% vault items and 1% intimacy entries. */
export function generateRandomRecord(random: SeededRandom, date: CalendarDay): RecordContent {
  const percentile = random.getInteger(100);
  if (percentile < 59) return generateRandomNote(random, date);
  if (percentile < 79) return generateVaultItem(random);
  const note = generateWords(random, 8);
  if (percentile < 80)
    return { type: 'intimacy', date, location: random.pickItem(TAGS), kind: '', note };
  return {
    type: 'transaction',
    direction: 'expense',
    amountMinor: 1 + random.getInteger(20_000),
    currency: random.isOneIn(13) ? 'GBP' : 'EUR',
    categoryId: random.pickItem(CATEGORIES).id,
    accountId: random.pickItem(ACCOUNTS).id,
    date,
    note,
  };
}
