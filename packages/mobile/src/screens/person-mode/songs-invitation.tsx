import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/icon';
import { GentleNotice } from '../../components/person-mode/gentle-notice';
import { MenuButton, PersonScreen } from '../../components/person-mode/person-screen';
import { SongsButton } from './songs-button';

interface SongsInvitationProps {
  icon?: IconName;
  message?: string;
  /** A further button. */
  children?: ReactNode;
}

/** Offers "Songs of those days" wherever person mode has nothing else to show. */
export function SongsInvitation({
  icon = 'music',
  message,
  children,
}: SongsInvitationProps): ReactNode {
  const { t } = useTranslation('personMode');
  return (
    <PersonScreen>
      <MenuButton />
      <GentleNotice icon={icon} message={message ?? t('notice.invitation')} />
      <SongsButton />
      {children}
    </PersonScreen>
  );
}
