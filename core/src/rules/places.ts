export type Placed<Row> = Row & { place: number | null };

/**
 * Sorts `rows` by descending score. Ties share a place (1, 1, 3) and keep their order. A score of 0 has no
 * place.
 */
export function assignPlaces<Row>(rows: readonly Row[], getScore: (row: Row) => number): Placed<Row>[] {
  const sortedRows = [...rows].sort((first, second) => getScore(second) - getScore(first));
  const scores = sortedRows.map(getScore);
  return sortedRows.map((row) => {
    const score = getScore(row);
    return { ...row, place: score > 0 ? scores.indexOf(score) + 1 : null };
  });
}
