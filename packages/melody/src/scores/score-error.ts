/** A score file that is malformed, holds no tune, or exceeds `SCORE_LIMITS`. */
export class ScoreError extends Error {
  override name = 'ScoreError';
}
