import { CONFIDENT_MATCH_PERCENT, WEAK_MATCH_PERCENT } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { useStartHum } from '../../hooks/use-start-hum';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { BestMatchCard } from './best-match-card';
import { CandidateRow } from './candidate-row';
import { TeachPrompt } from './teach-prompt';

export function ResultsScreen({ route }: RouteProps<'Results'>): ReactNode {
  const { candidates } = route.params;
  const { t } = useTranslation('results');
  const navigation = useAppNavigation();

  if (candidates.length === 0) {
    return (
      <Screen title={t('title')} onBack={navigation.goBack}>
        <EmptyState icon="music" message={t('unknownTune')} detail={t('hummingTip')}>
          <SearchAgainButtons isMainAction />
        </EmptyState>
        <TeachPrompt />
      </Screen>
    );
  }

  const [firstCandidate, ...otherCandidates] = candidates;
  const isWeakMatch = firstCandidate.confidence < WEAK_MATCH_PERCENT;
  const isConfidentMatch = firstCandidate.confidence >= CONFIDENT_MATCH_PERCENT;
  return (
    <Screen title={t('title')} subtitle={t('subtitle')} onBack={navigation.goBack}>
      {isWeakMatch && <Notice message={t('weakMatch')} />}
      <View role="list">
        {isConfidentMatch ? (
          <BestMatchCard candidate={firstCandidate} />
        ) : (
          <CandidateRow candidate={firstCandidate} />
        )}
        {otherCandidates.map((candidate) => (
          <CandidateRow key={candidate.songId} candidate={candidate} />
        ))}
      </View>
      <Section title={t('notListed')}>
        <SearchAgainButtons isMainAction={!isConfidentMatch} />
      </Section>
      {isWeakMatch && <TeachPrompt />}
    </Screen>
  );
}

function SearchAgainButtons({ isMainAction }: { isMainAction: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startHum = useStartHum();
  return (
    <>
      <Button
        label={t('tryAgain')}
        icon="mic"
        variant={isMainAction ? 'primary' : 'secondary'}
        onPress={startHum}
      />
      <Button
        label={t('searchByWords')}
        icon="search"
        variant="secondary"
        onPress={() => navigation.navigate('TextSearch')}
      />
    </>
  );
}
