/** True if at most one insertion, deletion, substitution or adjacent transposition separates them. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (first.length > second.length) return isWithinOneEdit(second, first);
  if (second.length - first.length > 1) return false;

  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  if (first.length < second.length) return first.slice(index) === second.slice(index + 1);

  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  const suffixIndex = index + (isTransposed ? 2 : 1);
  return first.slice(suffixIndex) === second.slice(suffixIndex);
}
