import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { RecordContent } from '../../../src/records/record';
import type { VaultSection } from '../../../src/vault/vaultSections';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSession } from '../../state/services';
import { useVaultSection } from './useVaultSection';

interface VaultFormOptions<Content> {
  recordId: string | undefined;
  initialValues: NoInfer<Content>;
  schema: z.ZodType<Content, Content>;
  describeIssue?: (issue: z.core.$ZodRawIssue) => string | undefined;
  onSaved?: (content: Content) => void;
}

/** `useDraftForm` for a vault item. Saving selects the item's section, so that the list shows it. */
export function useVaultForm<Content extends RecordContent<VaultSection>>({
  onSaved,
  ...options
}: VaultFormOptions<Content>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records } = useSession();
  const [, setSection] = useVaultSection();
  const section: VaultSection = options.initialValues.type;

  const draftForm = useDraftForm<Content, Content>({
    ...options,
    formName: section,
    onClose: navigation.goBack,
    async saveValues(recordId, content, draftKey) {
      const result = await records.saveRecord(recordId, content, draftKey);
      if (result.status === 'saved') {
        setSection(section);
        onSaved?.(content);
      }
      return result;
    },
  });

  return { draftForm, title: t(`vault.sections.${section}.${options.recordId ? 'edit' : 'new'}`) };
}
