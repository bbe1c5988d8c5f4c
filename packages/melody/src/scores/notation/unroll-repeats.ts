import { checkBarCount } from '../score-limits';
import type { WrittenBar } from './written-bar';

/** Bars that are repeated together, with their endings. Both indexes are inclusive. */
interface Section {
  firstIndex: number;
  lastIndex: number;
}

/**
 * Returns the indexes of `bars` in the order in which they are played. As is customary, a D.C. or
 * D.S. is taken once, and the music after it is played without repeats.
 */
export function unrollRepeats(bars: WrittenBar[]): number[] {
  const withRepeats: number[] = [];
  const withoutRepeats: number[] = [];
  for (const section of splitSections(bars)) {
    const passCount = countPasses(bars, section);
    checkBarCount(passCount);
    for (let pass = 1; pass <= passCount; pass++) {
      withRepeats.push(...listPassBars(bars, section, pass));
      checkBarCount(withRepeats.length);
    }
    withoutRepeats.push(...listPassBars(bars, section, passCount));
  }

  const jumpIndex = bars.findIndex(
    ({ marks }) => marks.includes('da-capo') || marks.includes('dal-segno'),
  );
  if (!withRepeats.includes(jumpIndex)) return withRepeats;
  const jumpPosition = withRepeats.lastIndexOf(jumpIndex) + 1;
  const beforeJump = withRepeats.slice(0, jumpPosition);
  const afterJump = withRepeats.slice(jumpPosition);
  const order = [...beforeJump, ...followJump(bars, jumpIndex, withoutRepeats, afterJump)];
  checkBarCount(order.length);
  return order;
}

function splitSections(bars: WrittenBar[]): Section[] {
  const sections: Section[] = [];
  let firstIndex = 0;
  for (const [index, bar] of bars.entries()) {
    const next = bars.at(index + 1);
    if (!next || next.startsRepeat || isSectionEnd(bar, next)) {
      sections.push({ firstIndex, lastIndex: index });
      firstIndex = index + 1;
    }
  }
  return sections;
}

function isSectionEnd(bar: WrittenBar, next: WrittenBar): boolean {
  const isFollowedByEnding = next.endingNumbers.length > 0;
  return (bar.playCount > 1 || bar.endingNumbers.length > 0) && !isFollowedByEnding;
}

function countPasses(bars: WrittenBar[], { firstIndex, lastIndex }: Section): number {
  return bars
    .slice(firstIndex, lastIndex + 1)
    .reduce((count, bar) => Math.max(count, bar.playCount, ...bar.endingNumbers), 1);
}

function listPassBars(bars: WrittenBar[], section: Section, pass: number): number[] {
  const indexes: number[] = [];
  for (let index = section.firstIndex; index <= section.lastIndex; index++) {
    const { endingNumbers } = bars[index];
    if (endingNumbers.length === 0 || endingNumbers.includes(pass)) indexes.push(index);
  }
  return indexes;
}

/** Lists the bars that are played once the D.C. or D.S. at `jumpIndex` is reached. */
function followJump(
  bars: WrittenBar[],
  jumpIndex: number,
  withoutRepeats: number[],
  afterJump: number[],
): number[] {
  const isDalSegno = bars[jumpIndex].marks.includes('dal-segno');
  const targetIndex = isDalSegno ? bars.findIndex(({ marks }) => marks.includes('segno')) : 0;
  const reprise = withoutRepeats.filter((index) => index >= targetIndex && index <= jumpIndex);

  const finePosition = reprise.findIndex((index) => bars[index].marks.includes('fine'));
  if (finePosition >= 0) return reprise.slice(0, finePosition + 1);

  // Many scores print the same sign where the reprise is left and where the coda starts.
  const exitPosition = reprise.findIndex(
    (index) => bars[index].marks.includes('to-coda') || bars[index].marks.includes('coda'),
  );
  if (exitPosition < 0) return [...reprise, ...afterJump];
  const exitsAtBarEnd = bars[reprise[exitPosition]].marks.includes('to-coda');
  const codaPosition = afterJump.findIndex((index) => bars[index].marks.includes('coda'));
  return [
    ...reprise.slice(0, exitsAtBarEnd ? exitPosition + 1 : exitPosition),
    ...afterJump.slice(Math.max(0, codaPosition)),
  ];
}
