import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen';

export function AlbumScreen(): ReactNode {
  const { t } = useTranslation('album');
  return <Screen title={t('title')} />;
}
