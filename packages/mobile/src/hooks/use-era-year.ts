import { getJapaneseEraYear } from '@anouta/core';
import { useTranslation } from 'react-i18next';

/** `year` in the Japanese calendar, such as 昭和40年 or "Showa 40". Null before the Meiji era. */
export function useEraYear(year: number): string | null {
  const { t } = useTranslation('eraHits');
  const japaneseYear = getJapaneseEraYear(year);
  return japaneseYear && t(`eraYear.${japaneseYear.era}`, { ...japaneseYear });
}
