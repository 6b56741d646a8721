const MAX_LISTED_COUNT = 5;

/** Joins the first labels and counts the rest, as in "a, b, c, d, e and 2 more". */
export function formatLabelList(labels: readonly string[]): string {
  const list = labels.slice(0, MAX_LISTED_COUNT).join(', ');
  const otherCount = labels.length - MAX_LISTED_COUNT;
  return otherCount > 0 ? `${list} and ${otherCount.toLocaleString('en-US')} more` : list;
}
