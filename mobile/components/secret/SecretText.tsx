import type { ColorName } from '../../theme/tokens';
import { MonospaceText } from './MonospaceText';

const DIGIT_OR_SYMBOL_RUN = /(\d+|[!-/:-@[-`{-~]+)/;

/** `split` with a capture group puts the captured runs at odd indexes. */
function getRunColor(run: string, index: number): ColorName {
  if (index % 2 === 0) return 'text';
  return /\d/.test(run) ? 'primary' : 'rose';
}

/** A password in monospace, with digits and symbols coloured so that none is mistaken for a letter. */
export function SecretText({ text }: { text: string }) {
  return (
    <MonospaceText>
      {text.split(DIGIT_OR_SYMBOL_RUN).map((run, index) => (
        <MonospaceText key={index} color={getRunColor(run, index)}>
          {run}
        </MonospaceText>
      ))}
    </MonospaceText>
  );
}
