export interface YearRange {
  from: number;
  to: number;
}

/** The years, inclusive, in which the person was aged 10 to 30. */
export function getEraYears(birthYear: number): YearRange {
  return { from: birthYear + 10, to: birthYear + 30 };
}

export function includesYear({ from, to }: YearRange, year: number): boolean {
  return from <= year && year <= to;
}
