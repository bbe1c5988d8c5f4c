/** Every tunable of the recogniser. Pitches are in semitones, and costs in nats. */

export const SPECTRUM = {
  sampleRateHz: 8_000,
  windowSamples: 512,
  fftSamples: 1_024,
  minPeakHz: 55,
  maxPeakHz: 3_600,
  maxPeaksPerFrame: 14,
  /** Quantile over time of each bin's power that is taken as its noise floor. */
  noiseQuantile: 0.2,
  /** Half-width of the average over frequency that steadies the noise floor. */
  noiseSmoothingBins: 4,
  /** Power ratio to the noise floor at which a peak starts to count. */
  minPeakToNoise: 12,
  /** Power ratio to the frame's strongest bin below which a peak may be a side lobe. */
  minPeakToMax: 0.001,
  /** Exponent that compresses a peak's power into its weight. */
  peakPowerExponent: 0.3,
};

export const PITCH_TRACKING = {
  minHz: 58,
  maxHz: 3_400,
  /** Candidates are the first subharmonics of this many of a frame's strongest peaks. */
  sourcePeakCount: 3,
  maxSubharmonic: 6,
  maxCandidatesPerFrame: 5,
  /** Harmonic `n` counts `n ** -harmonicDecayExponent`. */
  harmonicDecayExponent: 0.5,
  /** Salience, relative to the clip's loud frames, at which voiced and unvoiced are equally likely. */
  voicingSalience: 0.2,
  voicingChangeCost: 1.5,
  jumpCostPerSemitone: 0.4,
  maxJumpCost: 4,
  /** Distance from the clip's median pitch beyond which a candidate is penalised. */
  voiceRangeSemitones: 8,
  outOfRangeCostPerSemitone: 0.15,
};
