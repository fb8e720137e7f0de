import { getTextModelModule } from '../../native/modules/text-model';
import type { TextModel } from '../../src/ports/textModel';

export function createPhoneTextModel(): TextModel | undefined {
  const nativeModule = getTextModelModule();
  if (!nativeModule) return undefined;
  return {
    isAvailable: () => nativeModule.isAvailable(),
    generateText({ instructions, prompt, maxResponseTokens }, signal) {
      const cancelGeneration = () => void nativeModule.cancelGeneration();
      signal.addEventListener('abort', cancelGeneration);
      return nativeModule
        .generateText(instructions, prompt, maxResponseTokens)
        .finally(() => signal.removeEventListener('abort', cancelGeneration));
    },
  };
}
