import type { Member } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useIsStackedLayout } from '../../hooks/use-text-size';
import { useUser } from '../../stores/account-store';
import { removeMember } from '../../stores/family-actions';

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(['settings', 'talk']);
  const user = useUser();
  const name = member.displayName || t('talk:unnamedMember');
  const isStacked = useIsStackedLayout();
  const isSelf = member.id === user.id;
  return (
    <View role="listitem" className="flex-row items-center gap-3 border-b border-divider py-3">
      {!isStacked && (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-frame">
          <Icon name={member.role === 'owner' ? 'key' : 'user'} size={22} color="content" />
        </View>
      )}
      <View accessible className="flex-1">
        <Text variant="label">{isSelf ? t('members.self', { name }) : name}</Text>
        <Text variant="caption">{t(`members.roles.${member.role}`)}</Text>
      </View>
      {user.role === 'owner' && !isSelf && <RemoveButton userId={member.id} name={name} />}
    </View>
  );
}

function RemoveButton({ userId, name }: { userId: string; name: string }): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'members.remove' });
  const { openDialog, dialogProps } = useConfirmedAction(() => removeMember(userId), t('done'));
  return (
    <>
      <IconButton
        icon="user-minus"
        label={t('label')}
        accessibilityLabel={t('action', { name })}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        title={t('title', { name })}
        message={t('message')}
        confirmLabel={t('label')}
      />
    </>
  );
}
