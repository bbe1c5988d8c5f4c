import { countCharacters } from '@anouta/core';
import { useTranslation } from 'react-i18next';

interface TextLimit {
  /** For example "12/500". */
  counter: string;
  /** Null while the text is within the limit. */
  lengthError: string | null;
}

export function useTextLimit(text: string, limit: number): TextLimit {
  const { t } = useTranslation('talk');
  const length = countCharacters(text.trim());
  return {
    counter: `${length}/${limit}`,
    lengthError: length > limit ? t('tooLong', { limit }) : null,
  };
}
