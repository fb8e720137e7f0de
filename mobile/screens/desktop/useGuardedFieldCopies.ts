import { useEffect, useEffectEvent } from 'react';

import { useCopyText } from '../../hooks/useCopyText';
import { useAdapters } from '../../state/services';

/** Sends a copy or cut in a secret's text field through the clipboard guard. */
export function useGuardedFieldCopies(): void {
  const { fieldCopies } = useAdapters();
  const copyText = useCopyText();
  const handleCopy = useEffectEvent((label: string, text: string) => void copyText(label, text));
  useEffect(() => fieldCopies?.subscribe((label, text) => handleCopy(label, text)), [fieldCopies]);
}
