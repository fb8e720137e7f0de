import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  getLabelGroup,
  getLabelType,
  type Label,
  type LabelGroup,
  listSelectableLabels,
} from '../../../src/spending/labels';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { LinkRow, ListRow } from '../../components/ListRow';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LABEL_ICONS } from './labelIcons';
import { ScreenLoadGate } from './ScreenLoadGate';
import { useLabelActions } from './useLabelActions';
import { useLabels } from './useLabels';

const GROUPS: LabelGroup[] = ['expense', 'income', 'account'];

function LabelRow({ label, name }: { label: Label; name: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restoreLabel } = useLabelActions();
  const rowProps = {
    title: name,
    leading: <IconTile icon={LABEL_ICONS[label.icon]} color={label.color} />,
    onPress: () =>
      navigation.navigate('LabelForm', { group: getLabelGroup(label), recordId: label.id }),
  };
  if (!label.archived) return <LinkRow {...rowProps} />;
  return (
    <ListRow
      {...rowProps}
      action={
        <IconButton
          icon={ArchiveRestore}
          color="primary"
          label={t('spendingLabel.unarchive', { name })}
          onPress={() => restoreLabel(label)}
        />
      }
    />
  );
}

export function LabelListScreen({ route }: StaticScreenProps<{ group: LabelGroup }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { labels, getLabelName } = useLabels();
  const { group } = route.params;
  const labelType = getLabelType(group);
  const archivedLabels = labels.filter((label) => label.archived && getLabelGroup(label) === group);
  const renderRow = (label: Label) => (
    <LabelRow key={label.id} label={label} name={getLabelName(label)} />
  );

  return (
    <ScreenLoadGate>
      <Screen
        title={t(`spendingLabel.${labelType}.listTitle`)}
        onBack={navigation.goBack}
        footer={
          <Button
            icon={Plus}
            label={t(`spendingLabel.${labelType}.new`)}
            onPress={() => navigation.navigate('LabelForm', { group })}
          />
        }
      >
        <SegmentedControl
          segments={GROUPS.map((value) => ({ value, label: t(`spendingLabel.groups.${value}`) }))}
          selectedValue={group}
          onChange={(value) => navigation.dispatch(CommonActions.setParams({ group: value }))}
        />
        <RowPanel>{listSelectableLabels(labels, group).map(renderRow)}</RowPanel>
        {archivedLabels.length > 0 && (
          <>
            <SectionHeader
              title={t('spendingLabel.archived')}
              detail={t('spendingLabel.archivedDetail')}
            />
            <RowPanel>{archivedLabels.map(renderRow)}</RowPanel>
          </>
        )}
      </Screen>
    </ScreenLoadGate>
  );
}
