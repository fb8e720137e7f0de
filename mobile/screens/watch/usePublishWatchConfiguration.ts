import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { serializeWatchConfiguration } from '../../../src/watch/watchConfiguration';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useLanguage } from '../../state/language';
import { useAdapters } from '../../state/services';

/** Keeps the watch's pairing and translated text current. */
export function usePublishWatchConfiguration(): void {
  const { t } = useTranslation();
  const { locale, direction } = useLanguage().language;
  const { watchLink } = useAdapters();
  const { watchPairing } = useDeviceSettings();
  // The watch fills in `total` itself, and so has no plural forms.
  const labels = t('watchApp', { returnObjects: true });
  const json = serializeWatchConfiguration({ locale, direction, labels }, watchPairing);

  // Every launch publishes again, which repairs a failed attempt.
  useEffect(() => {
    if (watchLink) void Promise.allSettled([watchLink.publishConfiguration(json)]);
  }, [watchLink, json]);
}
