import { BYTES_PER_MEGABYTE } from '../../formats/bytes';
import { useFormatter } from '../../i18n/FormatterContext';

const BYTES_PER_GIGABYTE = 1000 * BYTES_PER_MEGABYTE;

/** Decimal units with one fraction digit, as the storage settings of both platforms show them. */
export function useFormatBytes(): (byteCount: number) => string {
  const { t, formatNumber } = useFormatter();
  const formatAmount = (amount: number): string => formatNumber(Number(amount.toFixed(1)));
  return (byteCount) =>
    byteCount < BYTES_PER_GIGABYTE
      ? t('models.megabytes', { value: formatAmount(byteCount / BYTES_PER_MEGABYTE) })
      : t('models.gigabytes', { value: formatAmount(byteCount / BYTES_PER_GIGABYTE) });
}
