export { type Chord, getEndSeconds, type Note, type Score } from '../score';
export { type Beat, listBeats } from './beats';
export { transposePitchClass } from './chord-symbols';
export { fitHarmony } from './harmony-fit';
export { isScoreFile, readScore } from './read-score';
export { ScoreError } from './score-error';
export { SCORE_LIMITS } from './score-limits';
export { createTuneOutline, isSameTune, type TuneOutline } from './tune-comparison';
