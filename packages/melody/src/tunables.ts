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
  /** Salience left to a candidate without odd harmonics, and how fast they restore the rest. */
  evenOnlyFactor: 0.25,
  oddHarmonicGain: 4,
  /** The quantile of a clip's frames that counts as its loud level. */
  loudQuantile: 0.85,
  /** Salience, relative to the clip's loud frames, at which voiced and unvoiced are equally likely. */
  voicingSalience: 0.18,
  voicingChangeCost: 1.1,
  jumpCostPerSemitone: 0.4,
  maxJumpCost: 4,
  /** Distance from the clip's median pitch beyond which a candidate is penalised. */
  voiceRangeSemitones: 9,
  outOfRangeCostPerSemitone: 0.12,
  /** Level, relative to the frames on both sides, below which a frame is a gap between notes. */
  dipLevelRatio: 0.62,
  dipRadiusFrames: 6,
  /** Quantile, over the loud frames, of the power outside the voice's harmonics: the background. */
  backgroundQuantile: 0.85,
  /** A run of frames is the background's if its peak power is below both of these multiples. */
  maxRunToBackground: 6,
  maxRunToVoice: 0.25,
};

export const TREMOR = {
  ratesHz: [4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5],
  /** Half-width of the triangular window in which the tremor is taken as one sinusoid. */
  radiusFrames: 34,
  /** A larger change between two frames is a change of note, not tremor. */
  maxSlopeSemitones: 0.9,
  /** Fraction of the pitch movement that the sinusoid explains when half of it is removed. */
  halfRemovalFraction: 0.25,
};

export const SEGMENTATION = {
  /** Pitch change in a frame at which the frame counts half. */
  halfSteadySemitones: 0.4,
  minSteadyFrames: 1,
  /** Squared error, in semitones² × frames, that a further segment must save: for alignment. */
  fineSplitError: 0.9,
  /** The same for the shortlist's two outlines: one keeps small steps, and one drops slides. */
  mediumSplitError: 1.3,
  coarseSplitError: 6,
  /** The same for a take that is indexed as a melody. */
  takeSplitError: 2,
};

export const TUNE_DETECTION = {
  /** Steady time from which a segment counts as a note. */
  minNoteSeconds: 0.08,
  minNoteCount: { hum: 4, take: 7 },
  minSteadySeconds: { hum: 0.8, take: 1.8 },
  minRangeSemitones: 1.5,
  /** Speech holds its pitches for less than this on average, plus the second for a falling line. */
  minHeldSeconds: 0.11,
  heldSecondsPerFall: 0.2,
};

export const INDEXING = {
  /** Longer gaps between onsets are interludes, which singers leave out. */
  maxOnsetIntervalSeconds: 2.5,
  /** The same limit for slow melodies, as a multiple of their median onset interval. */
  maxOnsetIntervalRatio: 5,
  /** Preceding onset interval, as a multiple of the median, that makes a note a sure phrase start. */
  phraseIntervalRatio: 8,
  /** Notes of a score's opening that are appended, for a hum that runs into the next verse. */
  nextVerseNoteCount: 16,
  /** Successive notes closer than this are one step of an outline. */
  samePitchSemitones: 0.55,
  /** The length that an outline's longest steps approach. */
  maxStepSeconds: 0.9,
  /** Preceding step length, as a multiple of the mean, from which a step starts a phrase. */
  phraseStepRatio: 1.7,
  /** Steps from the start of an outline that count as its opening. */
  openingStepCount: 3,
  /** One k-d tree each. The smaller trees give likely starting points a shortlist of their own. */
  windowTypes: [
    { stepCount: 4, start: 'any' },
    { stepCount: 7, start: 'any' },
    { stepCount: 11, start: 'any' },
    { stepCount: 4, start: 'phrase' },
    { stepCount: 7, start: 'phrase' },
    { stepCount: 11, start: 'phrase' },
    { stepCount: 4, start: 'opening' },
    { stepCount: 8, start: 'opening' },
  ] as const,
  dimensionCount: 12,
  /** 0 keeps a window's pitch range in its shape vector, and 1 divides it out. */
  rangeNormalization: 0.5,
  leafSize: 24,
};

/** The counts are for an index of `referenceNoteCount` notes, and grow with its square root. */
export const SHORTLIST = {
  referenceNoteCount: 400_000,
  /** Vectors compared in each tree, over all of a query's windows. */
  comparisonsPerTree: 40_000,
  neighboursPerTree: 1_100,
  placementCount: 1_500,
  /** Lower bound of the factor that scales the three counts above. */
  minEffort: 0.1,
  /** Steps in a query window, as a multiple of those in the indexed windows. */
  minStepRatio: 0.75,
  maxStepRatio: 2,
  /** Votes for placements within this many steps are added up. */
  bucketSteps: 4,
  /** Vote of a window's farthest neighbour; nearer ones add their log distance ratio. */
  baseVote: 0.1,
  /** Added to squared distances, in vector units, so that an exact match has a finite vote. */
  distanceFloor: 30,
  /** Fraction of a vote that is lost far from the written tempo. */
  offTempoVoteLoss: 0.8,
  openingVoteFactor: 2,
  openingToleranceSeconds: 0.4,
};

export const ALIGNMENT = {
  /**
   * `beam` is the cost above a row's best at which a path is dropped. `startSlackSeconds` is how far
   * from the placement a path may start: finalists try every occurrence of their phrase.
   */
  quickSearch: { beam: 3.5, startSlackSeconds: 0.6 },
  wideSearch: { beam: 8, startSlackSeconds: Infinity },
  /** Further slack for each second between the start and the placement's anchor. */
  startSlackRatio: 0.25,
  /** The placements with the most votes get the wide search at once, which lets them jump. */
  widePlacementCount: 5,
  /** The shortlist is aligned in rounds, until one tune is cheaper than all others by `lead`. */
  rounds: [
    { fraction: 0.07, lead: 8 },
    { fraction: 0.25, lead: 5 },
    { fraction: 1, lead: 0 },
  ],
  finalistCount: 20,
  finalistsPerTune: 2,
  /** A jump to another phrase of the melody, and the pause that it needs. */
  jumpCost: 4,
  minJumpPauseSeconds: 0.2,
  /** A lighter segment in another octave is a tracking error, not a change of octave. */
  minOctaveShiftWeight: 0.4,
  /** Tempo ratio, in doublings, at which half of `offTempoCost` applies. Older singers slow down. */
  fastTempoDoublings: 0.6,
  slowTempoDoublings: 0.9,
  /** Not fitted: the measured scores state a singable tempo more reliably than imports do. */
  offTempoCost: 3,
  /**
   * Starting elsewhere than the opening: fixed, within a phrase, and by log of the note number.
   * Not fitted: nearly all measured singers start on a phrase, so a fit makes that a requirement.
   */
  laterStartCost: 0.5,
  midPhraseCost: 4.5,
  lateStartCost: 0.3,
  /** A score's cost over a take: a family's few takes are each likelier to be hummed. */
  scoreCost: 2.5,
  /** Bounds of the ratio of sung to written intervals. */
  minIntervalScale: 0.55,
  maxIntervalScale: 1.25,
  /** Pitch variance, in semitones² × weight, that holds the fitted interval scale near 1. */
  intervalScalePrior: 10,
};

/** Fitted by `bench/recognition/fit-weights.ts`. A segment's weight runs from 0 to 1. */
export const WEIGHTS = {
  /** Steady frames at which a segment weighs half, and the steepness of that curve. */
  halfWeightFrames: 5.81,
  weightExponent: 0.801,
  /** How much less a short segment weighs when it slides up into a longer one. */
  scoopDiscount: 3.72,
  /** Silence at which a gap counts half as a new syllable, and half as a pause. */
  halfGapSeconds: 0.0339,
  halfPauseSeconds: 0.259,

  /** Cost for each unit of weight of a wrong pitch, and the error at which half of it applies. */
  wrongPitchCost: 3.18,
  halfWrongSemitones: 1.58,
  costPerSemitone: 0.305,
  /** The error that a note sung in another octave counts as. */
  octaveErrorSemitones: 1.75,
  /** Fraction of a pitch error, up to the limit below, by which the key follows the singer. */
  keyGain: 0.833,
  maxKeyErrorSemitones: 1.22,

  /** Slope of the cost of a relative timing error, and the error up to which it is quadratic. */
  timingCost: 6.42,
  timingTolerance: 0.0426,
  /** Added to both durations, since short notes are timed no better than longer ones. */
  timingFloorSeconds: 0.108,
  /** Factors on the timing cost of a note before a pause, when too short and when too long. */
  shortPauseFactor: 0.0392,
  longPauseFactor: 1.62,
  /** Fraction of a relative timing error by which the tempo follows the singer. */
  tempoGain: 0.431,
  /** Fraction of a late or early onset, up to the limit below, that the next note makes up. */
  lagGain: 0.24,
  maxLagSeconds: 0.177,

  /** A segment that continues a note: fixed, after a gap, after a pause, by weight, by fall. */
  splitCost: 0.102,
  splitGapCost: 1.78,
  splitPauseCost: 0.9,
  splitWeightCost: 0.84,
  splitFallCost: 0.385,
  /** A note with no segment of its own: a repeated pitch, another pitch, and for each second. */
  mergeRepeatCost: 0.248,
  mergeChangeCost: 0.525,
  mergeCostPerSecond: 1.97,
  /** Factor on those costs in a take, whose notes are less certain than a score's. */
  takeMergeFactor: 0.642,

  /** Each unit of weight left unaligned: within a melody, and beyond the ends of a take. */
  skipCost: 4.97,
  takeOverrunCost: 3.69,

  /** For each unit by which the interval scale differs from 1. */
  intervalScaleCost: 1.33,
};

/** Fitted by `bench/recognition/fit-weights.ts`. See `match/confidence.ts`. */
export const CONFIDENCE_WEIGHTS = {
  logOddsPerCost: 1,
  /** The absent tune's cost: a factor on the runners-up's, a cost for unsteadiness, less a lead. */
  absentRivalFactor: 0.761,
  absentUnsteadinessCost: 0.293,
  absentLead: 0.415,
};

export const CONFIDENCE = {
  /** The runners-up whose mean cost stands for a chance match. */
  rivalCount: 4,
  /** Caps a runner-up's cost, and stands in for those that a tiny catalog lacks. */
  maxRivalCostPerWeight: 4,
  /** The fit has the tune absent in a third of its searches. This raises that to two fifths. */
  absentPriorLogOdds: 0.3,
  /**
   * The answer is no match if the best candidate is less likely than this, among this many
   * melodies. A smaller catalog lacks the tune more often, so the bar rises by the cube root.
   */
  minMatchProbability: 0.025,
  referenceMelodyCount: 2_000,
  minCandidateProbability: 0.0005,
};
