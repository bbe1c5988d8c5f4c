import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useAppNavigation } from '../../navigation/routes';

/** Looks like the search field, and opens Text Search with the real one focused. */
export function SearchLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('searchByWords')}
      onPress={() => navigation.navigate('TextSearch')}
      className="min-h-target flex-row items-center gap-3 rounded-pill border border-control bg-input px-4 py-2.5 active:opacity-70"
    >
      <Icon name="search" color="secondary" />
      <Text variant="label" color="secondary" isBold={false} className="flex-1">
        {t('searchByWords')}
      </Text>
    </Pressable>
  );
}
