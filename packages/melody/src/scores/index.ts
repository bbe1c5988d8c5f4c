export { type Chord, getEndSeconds, type Note, type Score } from '../score';
export { type Beat, listBeats } from './beats';
export { isScoreFile, readScore } from './read-score';
export { ScoreError } from './score-error';
export { SCORE_LIMITS } from './score-limits';
