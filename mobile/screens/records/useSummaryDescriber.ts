import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { isNoteSealed } from '../../../src/notes/noteAccess';
import type { Summary, SummaryOf } from '../../../src/records/record';
import { useCycleDayDescriber } from '../../hooks/useCycleDayDescriber';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import type { ColorName } from '../../theme/tokens';
import { useTransactionDescriber } from '../spending/useTransactionDescriber';
import { type ItemType, RECORD_TYPE_TILES } from './recordTypeTiles';

export interface SummaryDescription {
  icon: LucideIcon;
  color: ColorName;
  typeName: string;
  title: string;
  subtitle?: string;
  amountText?: string;
  amountColor?: ColorName;
}

/** Describes any summary as a row. It never returns a vault secret or a protected note's text. */
export function useSummaryDescriber(): (summary: Summary) => SummaryDescription {
  const { t } = useTranslation();
  const today = useToday();
  const formatDay = useDateFormatter();
  const describeCycleDay = useCycleDayDescriber();
  const describeTransaction = useTransactionDescriber();

  function describeItem(type: ItemType, title?: string): SummaryDescription {
    const typeName = t(`recordTypes.${type}`);
    return { ...RECORD_TYPE_TILES[type], typeName, title: title || typeName };
  }

  function describeNote(note: SummaryOf<'note'>): SummaryDescription {
    const description = describeItem(
      'note',
      note.title.trim() || formatDay(note.date, 'dayMonthYear'),
    );
    if (isNoteSealed(note, today)) {
      const date = formatDay(note.capsuleOpenAt, 'dayMonthYear');
      return { ...description, icon: Hourglass, subtitle: t('capsule.sealedUntil', { date }) };
    }
    if (note.locked) return { ...description, icon: Lock, subtitle: t('noteLock.locked') };
    return { ...description, subtitle: note.excerpt };
  }

  return (summary) => {
    switch (summary.type) {
      case 'note':
        return describeNote(summary);
      case 'folder':
        return describeItem('folder', summary.name);
      case 'password':
      case 'card':
      case 'document':
      case 'other':
        return describeItem(summary.type, summary.title);
      case 'cycleDay':
        return { ...describeItem('cycleDay'), ...describeCycleDay(summary) };
      case 'intimacy':
        return { ...describeItem('intimacy', summary.kind), subtitle: summary.location };
      case 'transaction':
        return {
          ...describeTransaction(summary),
          typeName: t(`transaction.direction.${summary.direction}`),
        };
      default: {
        // The app never moves the other types to the recycle bin, but their schemas allow it.
        const typeName = t('recordTypes.generic');
        return { ...RECORD_TYPE_TILES.other, typeName, title: typeName };
      }
    }
  };
}
