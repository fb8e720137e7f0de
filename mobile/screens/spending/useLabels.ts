import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Label, listLabels } from '../../../src/spending/labels';
import { useSummaries } from '../../hooks/useSummaries';
import { LABEL_ICONS } from './labelIcons';

/** The categories and accounts of the open space, with their names in the app language. */
export function useLabels() {
  const { t } = useTranslation();
  const categories = useSummaries('category');
  const accounts = useSummaries('account');

  return useMemo(() => {
    const labels = listLabels({ category: categories, account: accounts });
    const labelsById = new Map(labels.map((label) => [label.id, label]));

    function getLabelName({ name, nameKey }: Label): string {
      return nameKey ? t(`spendingLabel.defaults.${nameKey}`) : name;
    }

    /** `labelId` is unknown when its record is damaged or not loaded yet. */
    function describeLabel(labelId: string) {
      const label = labelsById.get(labelId);
      return {
        name: label ? getLabelName(label) : t('spendingLabel.unknown'),
        icon: LABEL_ICONS[label?.icon ?? 'shapes'],
        color: label?.color ?? 'primary',
      };
    }

    return { labels, getLabelName, describeLabel };
  }, [categories, accounts, t]);
}
