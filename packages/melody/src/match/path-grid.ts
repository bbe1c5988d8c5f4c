import { MAX_QUERY_FRAMES } from './query';

export const COLUMN_COUNT = 256;
export const NO_CELL = -1;

const ROW_COUNT = MAX_QUERY_FRAMES + 1;
const CELL_COUNT = ROW_COUNT * COLUMN_COUNT;

/**
 * The table of a beam search. Cell `row * COLUMN_COUNT + column` holds the cheapest path that has
 * used `row` segments and arrives at note `column`, and what that path knows of the singer.
 */
export class PathGrid {
  readonly costs = new Float64Array(CELL_COUNT).fill(Infinity);
  readonly keyOffsets = new Float64Array(CELL_COUNT);
  readonly timeScales = new Float64Array(CELL_COUNT);
  /** How late the singer is against the beat. */
  readonly lagSeconds = new Float64Array(CELL_COUNT);
  readonly previousCells = new Int32Array(CELL_COUNT);

  /** The range of occupied columns in each row. */
  readonly minColumns = new Int32Array(ROW_COUNT);
  readonly maxColumns = new Int32Array(ROW_COUNT);
  /** The cost above which a path in each row is outside the beam. */
  readonly costLimits = new Float64Array(ROW_COUNT);
  readonly cheapestCells = new Int32Array(ROW_COUNT);
  private beam = 0;

  reset(rowCount: number, beam: number): void {
    this.beam = beam;
    for (let row = 0; row < rowCount; row++) {
      for (let column = this.minColumns[row]; column <= this.maxColumns[row]; column++) {
        this.costs[row * COLUMN_COUNT + column] = Infinity;
      }
      this.minColumns[row] = COLUMN_COUNT;
      this.maxColumns[row] = -1;
      this.costLimits[row] = Infinity;
      this.cheapestCells[row] = NO_CELL;
    }
  }

  /** Records a path if it is the cell's cheapest and within the beam. Returns the cell or `NO_CELL`. */
  offerPath(row: number, column: number, cost: number, previousCell: number): number {
    const cell = row * COLUMN_COUNT + column;
    // Negated so that NaN is refused: accepting it could link a cell to itself.
    if (!(cost < this.costs[cell] && cost <= this.costLimits[row])) return NO_CELL;
    this.costs[cell] = cost;
    this.previousCells[cell] = previousCell;
    if (column < this.minColumns[row]) this.minColumns[row] = column;
    if (column > this.maxColumns[row]) this.maxColumns[row] = column;
    if (cost + this.beam < this.costLimits[row]) {
      this.costLimits[row] = cost + this.beam;
      this.cheapestCells[row] = cell;
    }
    return cell;
  }

  setSingerState(cell: number, keyOffset: number, timeScale: number, lagSeconds: number): void {
    this.keyOffsets[cell] = keyOffset;
    this.timeScales[cell] = timeScale;
    this.lagSeconds[cell] = lagSeconds;
  }
}
