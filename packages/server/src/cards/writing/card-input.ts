import { createHash } from 'node:crypto';
import {
  includesYear,
  isSensitiveSetting,
  LIMITS,
  REGION_NAMES,
  type CardSetting,
  type Language,
  type SongSummary,
} from '@anouta/core';
import { ALMANAC, type AlmanacEntry, type Topic } from './almanac';
import { isWarYear } from './card-setting';

const VERSION_COUNT = LIMITS.maxCardRegenerations + 1;
/** An English story has room for about a third of the words that a Japanese one has. */
const YEAR_FACT_COUNT: Record<Language, number> = { ja: 2, en: 1 };
const NEUTRAL_TOPICS: Topic[] = ['season', 'play', 'nature'];
const OKINAWA_REVERSION_YEAR = 1972;

export interface Fact {
  topic: Topic;
  text: string;
  keywords: string[];
}

/** All that the text generator is told. It holds no name and no id of the person or family. */
export interface CardInput {
  language: Language;
  title: string;
  /** Null when the card must name neither the year nor the age. */
  time: Omit<CardSetting, 'region'> | null;
  /** Null for the region `abroad`. */
  placeName: string | null;
  /** Whether the card must keep to seasons, play and nature. */
  hasNeutralTopicsOnly: boolean;
  yearFacts: Fact[];
  placeFacts: Fact[];
  /** 0 for the first card, then the number of the regeneration. */
  version: number;
}

/** Deterministic. No two values of `version` share a fact. */
export function createCardInput(
  song: Pick<SongSummary, 'id' | 'title' | 'titleEn'>,
  setting: CardSetting,
  language: Language,
  version: number,
): CardInput {
  const { region, ...time } = setting;
  const isSensitive = isSensitiveSetting(setting);
  const hasNeutralTopicsOnly = isSensitive || isWarYear(setting.year);

  const listCandidates = (entries: AlmanacEntry[]): AlmanacEntry[] =>
    shuffleEntries(
      entries
        .filter((entry) => includesYear(entry, setting.year))
        .filter((entry) => !hasNeutralTopicsOnly || NEUTRAL_TOPICS.includes(entry.topic))
        // A fact that has since ended would date the card.
        .filter((entry) => !isSensitive || entry.to === LIMITS.maxSongYear),
      song.id,
    );
  const selectFacts = (candidates: AlmanacEntry[], count: number): Fact[] =>
    candidates
      .filter((_entry, index) => index % VERSION_COUNT === version)
      .slice(0, count)
      .map((entry) => ({ topic: entry.topic, ...entry[language] }));

  // The fewer years a fact spans, the more it says about this one.
  const yearCandidates = listCandidates(getYearEntries(setting)).sort(
    (a, b) => a.to - a.from - (b.to - b.from),
  );
  const placeCandidates = listCandidates(ALMANAC.places.filter((entry) => entry.region === region));
  return {
    language,
    title: (language === 'en' && song.titleEn) || song.title,
    time: isSensitive ? null : time,
    placeName: region === 'abroad' ? null : REGION_NAMES[region][language],
    hasNeutralTopicsOnly,
    yearFacts: selectFacts(
      [
        ...shuffleEntries(yearCandidates.slice(0, VERSION_COUNT), song.id),
        ...yearCandidates.slice(VERSION_COUNT),
      ],
      YEAR_FACT_COUNT[language],
    ),
    placeFacts: selectFacts(placeCandidates, 1),
    version,
  };
}

/** Mainland Japan's products, programmes and trains were not part of life in Okinawa before 1972. */
function getYearEntries({ region, year }: CardSetting): AlmanacEntry[] {
  const isOutsideMainland =
    region === 'abroad' || (region === 'JP-47' && year < OKINAWA_REVERSION_YEAR);
  return isOutsideMainland ? ALMANAC.worldYears : ALMANAC.japanYears;
}

function shuffleEntries(entries: AlmanacEntry[], seed: string): AlmanacEntry[] {
  return entries
    .map((entry) => ({
      entry,
      sortKey: createHash('sha256')
        .update(seed + entry.en.text)
        .digest(),
    }))
    .sort((a, b) => a.sortKey.compare(b.sortKey))
    .map(({ entry }) => entry);
}
