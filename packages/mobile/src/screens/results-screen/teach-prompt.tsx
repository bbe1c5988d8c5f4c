import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../components/card';
import { useAppNavigation } from '../../navigation/routes';

/** Teaching starts from a song, so this leads to Text Search. */
export function TeachPrompt(): ReactNode {
  const { t } = useTranslation('teach');
  const navigation = useAppNavigation();
  return (
    <LinkCard
      icon="mic"
      title={t('resultsPrompt.title')}
      description={t('resultsPrompt.description')}
      onPress={() => navigation.navigate('TextSearch')}
    />
  );
}
