import { useTranslation } from 'react-i18next';

const KILOBYTE = 1_000;
const MEGABYTE = 1_000_000;

/** Rounds up, so that freeing the amount shown is always enough. */
export function useSizeFormatter(): (byteCount: number) => string {
  const { t } = useTranslation();
  return (byteCount) =>
    byteCount < MEGABYTE
      ? t('backup.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) })
      : t('backup.megabytes', { size: Math.ceil(byteCount / MEGABYTE) });
}
