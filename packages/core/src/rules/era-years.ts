export interface YearRange {
  from: number;
  to: number;
}

/** The years, inclusive, in which the person was aged 10 to 30. */
export function getEraYears(birthYear: number): YearRange {
  return { from: birthYear + 10, to: birthYear + 30 };
}
