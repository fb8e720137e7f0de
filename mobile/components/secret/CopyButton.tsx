import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '../../hooks/useCopyText';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useAdapters } from '../../state/services';
import { IconButton } from '../IconButton';

const CONFIRMATION_TIMEOUT_MS = 2_000;

interface CopyButtonProps {
  /** Names the value in the toast. */
  fieldLabel: string;
  accessibilityLabel?: string;
  getText: () => string | Promise<string>;
}

export function CopyButton({ fieldLabel, accessibilityLabel, getText }: CopyButtonProps) {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const copyText = useCopyText();
  const [isCopied, setIsCopied] = useState(false);
  const [copyValue] = useSessionAction(async () =>
    setIsCopied(await copyText(fieldLabel, await getText())),
  );

  useEffect(
    () =>
      isCopied ? clock.startTimer(() => setIsCopied(false), CONFIRMATION_TIMEOUT_MS) : undefined,
    [clock, isCopied],
  );

  return (
    <IconButton
      icon={isCopied ? Check : Copy}
      color={isCopied ? 'success' : 'textSecondary'}
      label={accessibilityLabel ?? t('clipboard.copy', { label: fieldLabel })}
      onPress={copyValue}
    />
  );
}
