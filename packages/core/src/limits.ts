/** Limits that the app and the server both enforce. Text lengths count grapheme clusters. */
export const LIMITS = {
  minBirthYear: 1920,
  maxBirthYear: 1970,
  minSongYear: 1500,
  maxSongYear: 2100,

  maxEmailLength: 254,
  maxNameLength: 40,
  maxSongTextLength: 100,
  maxQueryLength: 100,
  maxNoteLength: 200,
  maxMessageLength: 500,
  maxStoryLength: 400,

  signInCodeLength: 6,
  inviteCodeLength: 6,
  /** Six characters can be guessed, so only a few families may have a valid code at one time. */
  inviteCodeDays: 7,
  maxFamilyMembers: 50,

  freeSearchesPerMonth: 3,
  trialDays: 7,
  maxCandidates: 5,
  cardQuestionCount: 3,
  maxCardRegenerations: 3,

  humSeconds: 10,
  minHumSeconds: 3,
  minTakeSeconds: 10,
  maxTakeSeconds: 30,
  previewSeconds: 30,
  /** Holds 30 s of 48 kHz 16-bit stereo WAV. */
  maxClipBytes: 6 * 1024 * 1024,

  maxTakesPerSong: 10,
  maxTakesPerFamily: 500,
  maxRecordingBytesPerFamily: 200 * 1024 * 1024,
  maxSongsPerFamily: 500,

  defaultPageSize: 30,
  maxPageSize: 100,
  requestTimeoutMs: 20_000,
} as const;

/** Confidence, in percent, from which a candidate is presented as the answer. */
export const CONFIDENT_MATCH_PERCENT = 70;

/** Confidence, in percent, below which the app says that it may not know the tune. */
export const WEAK_MATCH_PERCENT = 50;
