import { getEndSeconds, listBeats, type Note, type Score } from '@anouta/melody/scores';

import { findChord, takeOpening, TOLERANCE_SECONDS } from './tune-opening';

/** A bar that can be played at any time: its notes start relative to its downbeat. */
export interface TuneBar {
  durationSeconds: number;
  notes: Note[];
  /** The pitch classes of the chord on each beat; empty where there is none. */
  beatChords: number[][];
  /** When the tune falls silent, from the downbeat; 0 or less if it is silent throughout. */
  tuneEndSeconds: number;
}

const MAX_VERSE_COUNT = 20;

/** Returns the bars from the first note on. A short tune is repeated to fill `minSeconds`. */
export function listTuneBars(score: Score, minSeconds: number): TuneBar[] {
  const verse = removeInterludes(splitBars(takeOpening(score)));
  const bars = [...verse];
  for (
    let count = 1;
    count < MAX_VERSE_COUNT && sumDurations(bars.slice(1)) < minSeconds;
    count++
  ) {
    appendVerse(bars, verse);
  }
  return bars;
}

function splitBars({ notes, chords, barStartSeconds, beatsPerBar }: Score): TuneBar[] {
  const beats = listBeats(notes, barStartSeconds, beatsPerBar);
  return barStartSeconds.map((barStart, barIndex) => {
    const barBeats = beats.slice(barIndex * beatsPerBar, (barIndex + 1) * beatsPerBar);
    const durationSeconds = sumDurations(barBeats);
    const startedNotes = notes.filter(
      (note) => note.startSeconds < barStart + durationSeconds - TOLERANCE_SECONDS,
    );
    const latestNote = startedNotes.at(-1);
    return {
      durationSeconds,
      notes: startedNotes
        .filter((note) => note.startSeconds >= barStart - TOLERANCE_SECONDS)
        .map((note) => ({ ...note, startSeconds: note.startSeconds - barStart })),
      beatChords: barBeats.map((beat) => findChord(chords, beat.startSeconds)?.pitchClasses ?? []),
      tuneEndSeconds: latestNote ? getEndSeconds(latestNote) - barStart - TOLERANCE_SECONDS : 0,
    };
  });
}

/** Drops the silent bars before and after the tune, and all but one of each run inside it. */
function removeInterludes(bars: TuneBar[]): TuneBar[] {
  const lastIndex = bars.findLastIndex(isSounding);
  return bars
    .slice(0, lastIndex + 1)
    .filter((bar, index) => isSounding(bar) || (index > 0 && isSounding(bars[index - 1])));
}

/** The pickup of the next verse shares the final bar if that has room for it. */
function appendVerse(bars: TuneBar[], [firstBar, ...otherBars]: TuneBar[]): void {
  const finalBar = bars[bars.length - 1];
  const hasRoom = otherBars.length > 0 && finalBar.tuneEndSeconds <= firstBar.notes[0].startSeconds;
  if (hasRoom) {
    bars[bars.length - 1] = { ...finalBar, notes: [...finalBar.notes, ...firstBar.notes] };
  } else {
    const finalChord = finalBar.beatChords.findLast((chord) => chord.length > 0) ?? [];
    const beatChords = firstBar.beatChords.map((chord) => (chord.length > 0 ? chord : finalChord));
    bars.push({ ...firstBar, beatChords });
  }
  bars.push(...otherBars);
}

function isSounding(bar: TuneBar): boolean {
  return bar.notes.length > 0 || bar.tuneEndSeconds > 0;
}

function sumDurations(spans: { durationSeconds: number }[]): number {
  return spans.reduce((sum, span) => sum + span.durationSeconds, 0);
}
