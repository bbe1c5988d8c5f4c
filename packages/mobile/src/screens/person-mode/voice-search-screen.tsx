import type { Candidate } from '@anouta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WideButton } from '../../components/person-mode/person-buttons';
import { isQuotaExhausted, useAccountStore } from '../../stores/account-store';
import { useSessionStore } from '../../stores/session-store';
import { selectMatch } from './select-match';
import { SongsInvitation } from './songs-invitation';
import { VoiceMatch } from './voice-match';
import { VoiceRecorder } from './voice-recorder';

/** A search that has begun always reaches `finished`, even if it spends the last of the quota. */
type VoiceSearchState =
  | { status: 'unavailable' }
  | { status: 'recording' }
  | { status: 'finished'; match: Candidate | null };

export function VoiceSearchScreen(): ReactNode {
  const { t } = useTranslation('personMode');
  const canSearch = useCanSearch();
  const [state, setState] = useState<VoiceSearchState>({
    status: canSearch ? 'recording' : 'unavailable',
  });

  if (state.status === 'unavailable') return <SongsInvitation />;
  if (state.status === 'recording') {
    return (
      <VoiceRecorder
        onResult={(candidates) => setState({ status: 'finished', match: selectMatch(candidates) })}
      />
    );
  }
  if (state.match) return <VoiceMatch candidate={state.match} />;
  return (
    <SongsInvitation icon="heart" message={t('notice.noMatch')}>
      {canSearch && (
        <WideButton
          label={t('singAgain')}
          icon="mic"
          onPress={() => setState({ status: 'recording' })}
        />
      )}
    </SongsInvitation>
  );
}

/** False when the server is known to refuse, so that the person is not asked to sing in vain. */
function useCanSearch(): boolean {
  const isSignedIn = useSessionStore((session) => session.status === 'active');
  const entitlement = useAccountStore(({ account }) => account?.family?.entitlement);
  return isSignedIn && entitlement !== undefined && !isQuotaExhausted(entitlement);
}
