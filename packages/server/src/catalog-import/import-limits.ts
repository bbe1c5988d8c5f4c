const MEBIBYTE = 1024 * 1024;

/** Text lengths count grapheme clusters. Scores have their own limits, in `SCORE_LIMITS`. */
export const IMPORT_LIMITS = {
  maxCsvBytes: 128 * MEBIBYTE,
  maxAudioBytes: 128 * MEBIBYTE,
  minAudioSeconds: 1,
  maxAudioSeconds: 600,
  maxArtworkBytes: 2 * MEBIBYTE,
  /** For title, reading and artist. */
  maxNameLength: 200,
  maxLyricsLength: 10_000,
  /** For paths, URLs and the rights note. */
  maxReferenceLength: 2_000,
} as const;
