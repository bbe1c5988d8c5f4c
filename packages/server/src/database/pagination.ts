export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** `rows` is the result of a query for `limit + 1` rows. The extra row shows that more follow. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => string,
): Page<Row> {
  return {
    rows: rows.slice(0, limit),
    nextCursor: rows.length > limit ? getCursor(rows[limit - 1]) : null,
  };
}
