import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { WRITING_TASKS, type WritingTask } from '../../../../src/notes/writingHelp';
import type { TextModel } from '../../../../src/ports/textModel';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { LinkRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowPanel } from '../../../components/Panel';
import { Sheet } from '../../../components/sheet/Sheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { layout } from '../../../theme/layout';
import { usePalette } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useWritingRequest, type WritingRequest } from './useWritingRequest';

const TASK_APPEARANCES = {
  summarize: { icon: TextAlignStart, color: 'primary' },
  suggestTitle: { icon: Type, color: 'purple' },
  reflect: { icon: Lightbulb, color: 'warning' },
} as const;

interface WritingHelpSheetProps {
  model: TextModel;
  body: string;
  onInsert: (task: WritingTask, text: string) => void;
  onClose: () => void;
}

function TaskList({ onSelect }: { onSelect: (task: WritingTask) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <RowPanel>
        {WRITING_TASKS.map((task) => (
          <LinkRow
            key={task}
            title={t(`writingHelp.tasks.${task}`)}
            subtitle={t(`writingHelp.hints.${task}`)}
            leading={<IconTile {...TASK_APPEARANCES[task]} />}
            onPress={() => onSelect(task)}
          />
        ))}
      </RowPanel>
      <Notice icon={ShieldCheck} color="success" message={t('writingHelp.privacy')} />
    </>
  );
}

function RequestStatus({ request }: { request: WritingRequest }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const message =
    request.status === 'generated' ? request.text : t(`writingHelp.status.${request.status}`);
  useAnnouncement(message);

  if (request.status === 'generated') return <AppText variant="noteBody">{message}</AppText>;
  if (request.status !== 'working') return <Notice message={message} />;
  return (
    <View style={[layout.center, layout.stack, styles.progress]}>
      <ActivityIndicator aria-hidden color={palette.primary} />
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

export function WritingHelpSheet({ model, body, onInsert, onClose }: WritingHelpSheetProps) {
  const { t } = useTranslation();
  const { request, startRequest, cancelRequest } = useWritingRequest(model, body);

  function renderActions(current: WritingRequest) {
    if (current.status === 'working')
      return <Button variant="outlined" label={t('common.cancel')} onPress={cancelRequest} />;
    if (current.status === 'generated')
      return (
        <>
          <Button
            label={t(
              current.task === 'suggestTitle' ? 'writingHelp.useTitle' : 'writingHelp.insert',
            )}
            onPress={() => onInsert(current.task, current.text)}
          />
          <Button variant="text" label={t('writingHelp.discard')} onPress={onClose} />
        </>
      );
    if (current.status === 'cancelled' || current.status === 'failed')
      return <Button label={t('common.tryAgain')} onPress={() => startRequest(current.task)} />;
    return <Button variant="outlined" label={t('form.keepEditing')} onPress={onClose} />;
  }

  return (
    <Sheet
      title={request ? t(`writingHelp.tasks.${request.task}`) : t('writingHelp.title')}
      footer={request && renderActions(request)}
      onClose={onClose}
    >
      {request ? <RequestStatus request={request} /> : <TaskList onSelect={startRequest} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: spacing.xl } });
