import type { Author } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFamily } from '../stores/account-store';
import { Text } from './text';

interface PostBylineProps {
  author: Author | null;
  timestamp: string;
}

/** Who posted or noted something, and when. */
export function PostByline({ author, timestamp }: PostBylineProps): ReactNode {
  const { t } = useTranslation('talk');
  // A cached post carries the name that its author had when it was fetched.
  const member = useFamily().members.find(({ id }) => id === author?.id) ?? author;
  const date = new Date(timestamp);
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="label">
        {member ? member.displayName || t('unnamedMember') : t('formerMember')}
      </Text>
      <Text variant="caption">{t(isThisYear ? 'time.thisYear' : 'time.otherYear', { date })}</Text>
    </View>
  );
}
