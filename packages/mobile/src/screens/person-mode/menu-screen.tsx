import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EndButton } from '../../components/person-mode/end-button';
import { PersonScreen } from '../../components/person-mode/person-screen';
import { PersonText } from '../../components/person-mode/person-text';
import { MIN_PERSON_FONT_SIZE } from '../../hooks/use-text-pages';
import { usePersonNavigation } from '../../navigation/person-mode-routes';
import { useHasUnreadMessage } from '../../stores/person-messages-store';
import { MenuItem } from './menu-item';

export function MenuScreen(): ReactNode {
  const { t } = useTranslation(['personMode', 'common']);
  const navigation = usePersonNavigation();
  const hasUnreadMessage = useHasUnreadMessage();
  return (
    <PersonScreen>
      <PersonText role="heading" fontSize={MIN_PERSON_FONT_SIZE} className="text-center">
        {t('common:appName')}
      </PersonText>
      <MenuItem
        label={t('findByVoice')}
        icon="mic"
        onPress={() => navigation.navigate('VoiceSearch')}
      />
      <MenuItem label={t('songs')} icon="music" onPress={() => navigation.navigate('Songs')} />
      <MenuItem
        label={t('messages')}
        icon="mail"
        highlight={hasUnreadMessage ? t('newMessage') : undefined}
        onPress={() => navigation.navigate('Messages')}
      />
      <EndButton />
    </PersonScreen>
  );
}
