import { findFloorIndex } from '../indexing/contour';
import { ALIGNMENT, WEIGHTS } from '../tunables';
import { getPlacementCost, getStartCost } from './costs';
import { COLUMN_COUNT, NO_CELL, PathGrid } from './path-grid';
import { extendByMergedNotes, extendByOneNote, type PathSearch } from './path-steps';
import type { AlignedSpan, Alignment, Placement } from './placement';
import type { Query } from './query';

export interface SearchWidth {
  beam: number;
  startSlackSeconds: number;
}

/** This many segments may be stray sounds even when the placement's anchor is the first. */
const MAX_STRAY_SEGMENTS = 2;

// A search aligns hundreds of placements, one at a time, so they share one grid.
const grid = new PathGrid();

/** Returns the cost for each unit of the hum's weight that lies before or after `note`. */
function getSkipCost({ index, melody }: Placement, note: number): number {
  const isEdge = note === index.noteOffsets[melody] || note === index.noteOffsets[melody + 1];
  return isEdge && index.takeFlags[melody] ? WEIGHTS.takeOverrunCost : WEIGHTS.skipCost;
}

/** Starts a path at each segment up to the anchor, on the notes near where the placement puts it. */
function startPaths(
  { query, placement, minNote, maxNote }: PathSearch,
  slackSeconds: number,
): void {
  const { index, melody, anchorNote, anchorSeconds, timeScale, keyOffset } = placement;
  for (let segment = 0; segment < query.pitches.length; segment++) {
    const leadSeconds = anchorSeconds - query.starts[segment];
    if (leadSeconds < 0 && segment > MAX_STRAY_SEGMENTS) return;
    const seconds = index.starts[anchorNote] - leadSeconds / timeScale;
    const slack = (slackSeconds + ALIGNMENT.startSlackRatio * Math.abs(leadSeconds)) / timeScale;
    const firstNote = findFloorIndex(index.starts, seconds - slack, minNote, maxNote);
    for (let note = firstNote; note < maxNote && index.starts[note] <= seconds + slack; note++) {
      const cost =
        query.weightSums[segment] * getSkipCost(placement, note) +
        getStartCost(index, melody, note);
      const cell = grid.offerPath(segment, note - minNote, cost, NO_CELL);
      if (cell !== NO_CELL) grid.setSingerState(cell, keyOffset, timeScale, 0);
    }
  }
}

/** After a pause the singer may repeat or leave out a phrase, in the same key and tempo. */
function jumpFromCheapestPath({ placement, minNote, maxNote }: PathSearch, segment: number): void {
  const fromCell = grid.cheapestCells[segment];
  if (fromCell === NO_CELL) return;
  const baseCost = grid.costs[fromCell] + ALIGNMENT.jumpCost;
  if (baseCost > grid.costLimits[segment]) return;
  for (let note = minNote; note < maxNote; note++) {
    const cost = baseCost + getStartCost(placement.index, placement.melody, note);
    const cell = grid.offerPath(segment, note - minNote, cost, fromCell);
    if (cell !== NO_CELL)
      grid.setSingerState(cell, grid.keyOffsets[fromCell], grid.timeScales[fromCell], 0);
  }
}

function traceSpans(lastCell: number, minNote: number): AlignedSpan[] {
  const spans: AlignedSpan[] = [];
  for (let cell = lastCell; cell !== NO_CELL; cell = grid.previousCells[cell]) {
    const previousCell = grid.previousCells[cell];
    const span = {
      startSegment: Math.floor(previousCell / COLUMN_COUNT),
      endSegment: Math.floor(cell / COLUMN_COUNT),
      startNote: minNote + (previousCell % COLUMN_COUNT),
      endNote: minNote + (cell % COLUMN_COUNT),
    };
    const isJump = span.startSegment === span.endSegment;
    if (previousCell !== NO_CELL && !isJump) spans.push(span);
  }
  return spans.reverse();
}

/** Aligns the hum's segments to the notes around `placement`, by beam search. */
export function alignQuery(
  query: Query,
  placement: Placement,
  { beam, startSlackSeconds }: SearchWidth,
): Alignment {
  const { index, melody, anchorNote } = placement;
  const minNote = Math.max(index.noteOffsets[melody], anchorNote - COLUMN_COUNT / 2);
  const maxNote = Math.min(index.noteOffsets[melody + 1], minNote + COLUMN_COUNT - 1);
  const search = { grid, query, placement, minNote, maxNote };
  const segmentCount = query.pitches.length;
  grid.reset(segmentCount + 1, beam);
  startPaths(search, startSlackSeconds);

  let bestCost = Infinity;
  let bestCell = NO_CELL;
  for (let segment = 0; segment <= segmentCount; segment++) {
    if (segment > 0 && query.gapSeconds[segment - 1] >= ALIGNMENT.minJumpPauseSeconds) {
      jumpFromCheapestPath(search, segment);
    }
    const remainingWeight = query.weightSums[segmentCount] - query.weightSums[segment];
    for (let column = grid.minColumns[segment]; column <= grid.maxColumns[segment]; column++) {
      const cell = segment * COLUMN_COUNT + column;
      if (grid.costs[cell] > grid.costLimits[segment]) continue;
      const note = minNote + column;
      const finalCost = grid.costs[cell] + remainingWeight * getSkipCost(placement, note);
      if (finalCost < bestCost && grid.previousCells[cell] !== NO_CELL) {
        bestCost = finalCost;
        bestCell = cell;
      }
      if (segment < segmentCount && note < maxNote) {
        extendByOneNote(search, cell, segment, note);
        extendByMergedNotes(search, cell, segment, note);
      }
    }
  }
  return {
    placement,
    cost: bestCost + getPlacementCost(placement),
    spans: traceSpans(bestCell, minNote),
  };
}
