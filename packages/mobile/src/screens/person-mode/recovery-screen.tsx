import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EndButton } from '../../components/person-mode/end-button';
import { GentleNotice } from '../../components/person-mode/gentle-notice';
import { WideButton } from '../../components/person-mode/person-buttons';
import { PersonScreen } from '../../components/person-mode/person-screen';

/** Shown after a render error. It has its own End, in case the menu is what fails. */
export function RecoveryScreen({ onRecover }: { onRecover: () => void }): ReactNode {
  const { t } = useTranslation('personMode');
  return (
    <PersonScreen>
      <GentleNotice icon="home" message={t('notice.renderError')} />
      <WideButton isPrimary label={t('menu')} icon="home" onPress={onRecover} />
      <EndButton />
    </PersonScreen>
  );
}
