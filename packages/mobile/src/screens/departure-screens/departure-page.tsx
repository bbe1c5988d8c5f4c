import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { ExportCard } from '../../components/export-card';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useAccountRefresh } from '../../hooks/use-account-refresh';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useAppNavigation } from '../../navigation/routes';
import { useFamily, useUser } from '../../stores/account-store';
import { useExportStore } from '../../stores/export-store';
import { useUnsentReactionCount } from '../../stores/reaction-queue-store';

interface DeparturePageProps {
  kind: 'leave' | 'deleteAccount';
  onConfirm: () => Promise<void>;
}

/** Explains what the user and the family lose, and offers the export before the confirmation. */
export function DeparturePage({ kind, onConfirm }: DeparturePageProps): ReactNode {
  const { t } = useTranslation(['settings', 'talk']);
  const navigation = useAppNavigation();
  const user = useUser();
  // Members are listed in order of joining, which is also the order of succession.
  const successor = useFamily().members.find(({ id }) => id !== user.id);
  const unsentCount = useUnsentReactionCount();
  const isExporting = useExportStore(({ status }) => status === 'downloading');
  const { openDialog, dialogProps } = useConfirmedAction(onConfirm, t(`${kind}.done`));
  useAccountRefresh();

  return (
    <Screen title={t(`${kind}.title`)} onBack={navigation.goBack}>
      <View className="gap-3">
        <Card
          icon="disc"
          title={t('departure.albumTitle')}
          description={successor && t(`${kind}.content`)}
        >
          {!successor && <Text color="error">{t('departure.albumDeleted')}</Text>}
        </Card>
        {unsentCount > 0 && (
          <Card icon="upload-cloud" title={t('departure.unsentTitle')}>
            <Text color="error">{t('unsent', { count: unsentCount })}</Text>
          </Card>
        )}
        {successor && user.role === 'owner' && (
          <Card
            icon="key"
            title={t('members.roles.owner')}
            description={t('departure.newOwner', {
              name: successor.displayName || t('talk:unnamedMember'),
            })}
          />
        )}
        <Card icon="star" title={t('subscription')} description={t(`${kind}.subscription`)} />
      </View>
      <Section title={t('departure.exportFirst')}>
        <ExportCard />
      </Section>
      <Button
        label={t(`${kind}.title`)}
        variant="destructive"
        isDisabled={isExporting}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        title={t(`${kind}.confirmTitle`)}
        message={successor ? t(`${kind}.message`) : t('departure.lastMemberWarning')}
        confirmLabel={t(`${kind}.confirm`)}
      />
    </Screen>
  );
}
