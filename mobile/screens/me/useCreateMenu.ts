import { useTranslation } from 'react-i18next';

import { isTimelineType } from '../../../src/timeline/timeline';
import { useActiveTab } from '../../hooks/useActiveTab';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useSessionAction } from '../../hooks/useSessionAction';
import { usePrompts } from '../../state/prompts';
import { useOpenCycleDay } from '../cycle/useOpenCycleDay';
import { RECORD_TYPE_TILES } from '../records/recordTypeTiles';
import { useRecordsSegment } from '../records/useRecordsSegment';

const CREATE_TARGETS = [
  { type: 'note', tabName: 'notes', routeName: 'NoteEditor' },
  { type: 'cycleDay', tabName: 'records', segment: 'cycle' },
  { type: 'intimacy', tabName: 'records', segment: 'intimacy', routeName: 'IntimacyForm' },
  { type: 'transaction', tabName: 'records', segment: 'spending', routeName: 'TransactionForm' },
  { type: 'password', tabName: 'vault', routeName: 'PasswordForm' },
  { type: 'card', tabName: 'vault', routeName: 'CardForm' },
  { type: 'document', tabName: 'vault', routeName: 'DocumentForm' },
  { type: 'other', tabName: 'vault', routeName: 'OtherItemForm' },
] as const;

type CreateTarget = (typeof CREATE_TARGETS)[number];

/** The + button of a tab or segment that lists no single kind of item. */
export function useCreateMenu(): () => void {
  const { t } = useTranslation();
  const { promptMenu } = usePrompts();
  const { openDetail, closeDetail } = useDetailNavigation();
  const { ensureItemAllowed } = useFreeLimit();
  const openCycleDay = useOpenCycleDay();
  const [activeTab, setActiveTab] = useActiveTab();
  const [segment, setSegment] = useRecordsSegment();

  /** Switches to a list in which the saved item will appear. */
  function showListOf(target: CreateTarget) {
    if (activeTab === 'records' && segment === 'recent' && isTimelineType(target.type)) return;
    setActiveTab(target.tabName);
    if (target.tabName === 'records') setSegment(target.segment);
  }

  const [openCreateMenu] = useSessionAction(async () => {
    const target = await promptMenu({
      title: t('create.title'),
      items: CREATE_TARGETS.map((value) => ({
        value,
        label: t(`recordTypes.${value.type}`),
        ...RECORD_TYPE_TILES[value.type],
      })),
    });
    if (!target) return;
    if (target.type === 'cycleDay') {
      showListOf(target);
      closeDetail();
      openCycleDay();
    } else if (target.type === 'note' || (await ensureItemAllowed())) {
      showListOf(target);
      openDetail(target.routeName);
    }
  });
  return openCreateMenu;
}
