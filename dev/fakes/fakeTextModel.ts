import type { Clock } from '../../src/ports/clock';
import type { TextModel, TextRequest, TextResult } from '../../src/ports/textModel';

export const TEXT_MODEL_OUTCOMES = [
  'unavailable',
  'sample',
  'pending',
  'tooLong',
  'unsupportedLanguage',
  'refused',
  'failed',
] as const;

const RESPONSE_DELAY_MS = 1_000;
const SAMPLE_WORD_COUNT = 4;

/** Answers with `outcome` after a delay. A sample is the start of the prompt, labelled as one. */
export class FakeTextModel implements TextModel {
  outcome: (typeof TEXT_MODEL_OUTCOMES)[number] = 'unavailable';

  constructor(private readonly clock: Clock) {}

  async isAvailable() {
    return this.outcome !== 'unavailable';
  }

  generateText({ prompt }: TextRequest, signal: AbortSignal) {
    const { outcome } = this;
    const text = `Sample text: ${prompt.split(/\s+/, SAMPLE_WORD_COUNT).join(' ')}`;
    return new Promise<TextResult>((resolve) => {
      signal.addEventListener('abort', () => resolve({ status: 'cancelled' }));
      if (outcome === 'pending') return;
      this.clock.startTimer(() => {
        if (outcome === 'sample') resolve({ status: 'generated', text });
        else resolve({ status: outcome === 'unavailable' ? 'failed' : outcome });
      }, RESPONSE_DELAY_MS);
    });
  }
}
