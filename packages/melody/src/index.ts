export { ClipError, type ClipErrorReason } from './audio/clip-error';
export { decodeClip, type AudioClip, type DurationLimits } from './audio/decode-clip';
export { extractPitchLine, MAX_CLIP_SECONDS, type ClipAnalysis } from './extract-pitch-line';
export { buildMelodyIndex, type Melody, type MelodyIndex } from './indexing/melody-index';
export { hasTune, type ClipKind } from './notes/has-tune';
export { rankMelodies, type MelodyCandidate } from './rank-melodies';
export type { Chord, Note, Score } from './score';
