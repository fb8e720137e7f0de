import { useTranslation } from 'react-i18next';

import type { SummaryOf } from '../../../../src/records/record';
import { InitialTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { CopyButton } from '../../../components/secret/CopyButton';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { useSession } from '../../../state/services';

export function PasswordRow({ item }: { item: SummaryOf<'password'> }) {
  const { t } = useTranslation();
  const { records } = useSession();
  const { openDetail } = useDetailNavigation();

  async function readPassword() {
    const result = await records.readRecord(item.id);
    if (result.status === 'found' && result.record.type === 'password')
      return result.record.password;
    throw new Error(`recordId ${item.id} is not a readable password item, status ${result.status}`);
  }

  return (
    <ListRow
      title={item.title}
      subtitle={item.username || item.url}
      maxLineCount={1}
      leading={<InitialTile title={item.title} />}
      action={
        item.hasPassword && (
          <CopyButton
            key={item.id}
            fieldLabel={t('password.label')}
            accessibilityLabel={t('passwordItem.copyPassword', { title: item.title })}
            getText={readPassword}
          />
        )
      }
      onPress={() => openDetail('PasswordDetail', { recordId: item.id })}
    />
  );
}
