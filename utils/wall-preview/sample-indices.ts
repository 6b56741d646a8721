/** A prime, so that the samples rarely fall in a few columns of a rectangular wall. */
const SAMPLE_COUNT = 499;

/** Returns evenly spaced elements of `indices`, which must not be empty. */
export function sampleIndices(indices: ArrayLike<number>): number[] {
  return Array.from(
    { length: SAMPLE_COUNT },
    (_, sample) => indices[Math.floor((sample * indices.length) / SAMPLE_COUNT)],
  );
}
