import { joinLines, wrapText } from '../services/text/wrap-text';
import { useLanguage } from '../stores/preferences-store';

/** The width in which every button label of person mode fits on two lines. */
const LABEL_WIDTHS_EM = { ja: 5.1, en: 6.85 };

export function useWrappedLabel(label: string): { text: string; widthEm: number } {
  const widthEm = LABEL_WIDTHS_EM[useLanguage()];
  return { text: joinLines(wrapText(label, widthEm)), widthEm };
}
