import album from './album.json';
import common from './common.json';
import eraHits from './era-hits.json';
import errors from './errors.json';
import home from './home.json';
import hummableSongs from './hummable-songs.json';
import jot from './jot.json';
import memoryCard from './memory-card.json';
import paywall from './paywall.json';
import personMode from './person-mode.json';
import profile from './profile.json';
import recording from './recording.json';
import results from './results.json';
import settings from './settings.json';
import setup from './setup.json';
import signIn from './sign-in.json';
import songDetail from './song-detail.json';
import songHistory from './song-history.json';
import talk from './talk.json';
import teach from './teach.json';
import textSearch from './text-search.json';

export const en = {
  album,
  common,
  eraHits,
  errors,
  home,
  hummableSongs,
  jot,
  memoryCard,
  paywall,
  personMode,
  profile,
  recording,
  results,
  settings,
  setup,
  signIn,
  songDetail,
  songHistory,
  talk,
  teach,
  textSearch,
};
