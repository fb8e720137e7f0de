import type { i18n } from 'i18next';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import {
  type Language,
  type LanguageChoice,
  parseLanguageChoice,
  resolveLanguage,
} from '../../src/language/languages';
import type { TextDirection } from '../../src/ports/layoutDirection';
import { loadI18n } from '../locales/i18n';
import type { Adapters } from './adapters';
import { DirectionContext } from './direction';
import { createRequiredContext } from './requiredContext';
import { useAdapters } from './services';

interface LanguageSetting {
  choice: LanguageChoice;
  language: Language;
  saveChoice: (choice: LanguageChoice) => Promise<void>;
}

const [LanguageContext, useLanguage] = createRequiredContext<LanguageSetting>('LanguageContext');
export { useLanguage };

interface ActiveLanguage {
  choice: LanguageChoice;
  language: Language;
  i18n: i18n;
  /** Differs from the language's direction until a phone has restarted. */
  layoutDirection: TextDirection;
}

async function activateLanguage(
  adapters: Adapters,
  choice: LanguageChoice,
): Promise<ActiveLanguage> {
  const language = resolveLanguage(choice, adapters.deviceLocale);
  const i18n = await loadI18n(language);
  const layoutDirection = adapters.layoutDirection.applyDirection(
    language.direction,
    language.locale,
  );
  return { choice, language, i18n, layoutDirection };
}

/** Renders nothing until the stored language is loaded, so that the wrong one never flashes. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const adapters = useAdapters();
  const [activeLanguage, setActiveLanguage] = useState<ActiveLanguage | null>(null);

  useEffect(() => {
    void adapters.flagStorage
      .getItem('language')
      .then((storedValue) => activateLanguage(adapters, parseLanguageChoice(storedValue)))
      // English is in the main bundle, so the book opens even if the flag or the file is unreadable.
      .catch(() => activateLanguage(adapters, 'en'))
      .then(setActiveLanguage);
  }, [adapters]);

  async function saveChoice(nextChoice: LanguageChoice) {
    await adapters.flagStorage.setItem('language', nextChoice);
    setActiveLanguage(await activateLanguage(adapters, nextChoice));
  }

  if (!activeLanguage) return null;
  const { choice, language, i18n, layoutDirection } = activeLanguage;
  return (
    <LanguageContext value={{ choice, language, saveChoice }}>
      <I18nextProvider i18n={i18n}>
        <DirectionContext value={layoutDirection}>{children}</DirectionContext>
      </I18nextProvider>
    </LanguageContext>
  );
}
