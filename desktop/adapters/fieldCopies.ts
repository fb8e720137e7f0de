import type { FieldCopies } from '../../src/ports/fieldCopies';

type TextField = HTMLInputElement | HTMLTextAreaElement;

/** `isVerbatim` and `isSecret` turn spellcheck off. A browser never copies from a masked field. */
function isReadableVerbatimField(target: EventTarget | null): target is TextField {
  const isTextField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  return isTextField && !target.spellcheck && target.type !== 'password';
}

/** With no subscriber, as on the Lock screen, Copy and Cut do nothing in a verbatim field. */
export function interceptFieldCopies(): FieldCopies {
  const listeners = new Set<(label: string, text: string) => void>();

  function handleCopy(event: ClipboardEvent) {
    const field = event.target;
    if (!isReadableVerbatimField(field)) return;
    event.preventDefault();
    const text = field.value.slice(field.selectionStart ?? 0, field.selectionEnd ?? undefined);
    if (text === '') return;
    for (const listener of listeners) listener(field.ariaLabel ?? '', text);
  }

  // A cut only copies: the guard can refuse or clear the clipboard, which would lose the text.
  addEventListener('cut', handleCopy);
  addEventListener('copy', handleCopy);

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
