import type { Lab } from '@/types/color.types';
import { createRandom } from '@/utils/math/create-random';
import type { WeightedLab } from '@/utils/palettes/create-lab-histogram';

const RANDOM_SEED = 1;
const CANDIDATES_PER_CENTROID = 6;
const MAX_ITERATION_COUNT = 20;
/** Iteration stops when no centroid moves further than this, in Lab units. */
const CONVERGENCE_DISTANCE = 0.2;

/**
 * Deterministic weighted k-means in CIELAB. Returns the centroids by descending weight, and fewer
 * than `clusterCount` if `colors`, which must not be empty, has fewer distinct values.
 */
export function clusterColors(colors: readonly WeightedLab[], clusterCount: number): WeightedLab[] {
  let centroids = seedCentroids(colors, clusterCount);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const previousCentroids = centroids;
    centroids = updateCentroids(colors, previousCentroids);
    const hasConverged = centroids.every(
      (centroid, index) =>
        calculateSquaredDistance(centroid, previousCentroids[index]) < CONVERGENCE_DISTANCE ** 2,
    );
    if (hasConverged) break;
  }
  return centroids.sort((first, second) => second.weight - first.weight || first.L - second.L);
}

/**
 * Greedy k-means++ (Arthur and Vassilvitskii, 2007): draws several candidates in proportion to
 * their cost, the weighted squared distance to the nearest centroid, and keeps the best.
 */
function seedCentroids(colors: readonly WeightedLab[], clusterCount: number): WeightedLab[] {
  const getRandom = createRandom(RANDOM_SEED);
  const mode = colors.reduce((best, color) => (color.weight > best.weight ? color : best));
  const centroids = [mode];
  let current = evaluateCandidate(
    colors,
    mode,
    colors.map(() => Infinity),
  );

  while (centroids.length < clusterCount && current.totalCost > 0) {
    const { costs, totalCost } = current;
    for (let attempt = 0; attempt < CANDIDATES_PER_CENTROID; attempt++) {
      const color = colors[findCumulativeIndex(costs, getRandom() * totalCost)];
      const candidate = evaluateCandidate(colors, color, costs);
      if (candidate.totalCost < current.totalCost) current = candidate;
    }
    centroids.push(current.centroid);
  }
  return centroids;
}

interface Candidate {
  readonly centroid: WeightedLab;
  /** The cost of each color once `centroid` is added. */
  readonly costs: readonly number[];
  readonly totalCost: number;
}

function evaluateCandidate(
  colors: readonly WeightedLab[],
  centroid: WeightedLab,
  previousCosts: readonly number[],
): Candidate {
  const costs = previousCosts.slice();
  let totalCost = 0;
  for (let index = 0; index < colors.length; index++) {
    const cost = colors[index].weight * calculateSquaredDistance(colors[index], centroid);
    if (cost < costs[index]) costs[index] = cost;
    totalCost += costs[index];
  }
  return { centroid, costs, totalCost };
}

/** The first index at which the running sum of `values` exceeds `target`. */
function findCumulativeIndex(values: readonly number[], target: number): number {
  let index = 0;
  for (let sum = values[0]; sum <= target && index < values.length - 1; sum += values[index])
    index++;
  return index;
}

/** One step of Lloyd's algorithm. A centroid that is nearest to no color is dropped. */
function updateCentroids(colors: readonly WeightedLab[], centroids: readonly Lab[]): WeightedLab[] {
  const sums = centroids.map(() => ({ L: 0, a: 0, b: 0, weight: 0 }));
  for (const color of colors) {
    const { L, a, b, weight } = color;
    const sum = sums[findNearestIndex(centroids, color)];
    sum.L += L * weight;
    sum.a += a * weight;
    sum.b += b * weight;
    sum.weight += weight;
  }
  return sums
    .filter(({ weight }) => weight > 0)
    .map(({ L, a, b, weight }) => ({ L: L / weight, a: a / weight, b: b / weight, weight }));
}

function findNearestIndex(centroids: readonly Lab[], color: Lab): number {
  let nearestIndex = 0;
  let minDistance = Infinity;
  for (let index = 0; index < centroids.length; index++) {
    const distance = calculateSquaredDistance(color, centroids[index]);
    if (distance >= minDistance) continue;
    minDistance = distance;
    nearestIndex = index;
  }
  return nearestIndex;
}

function calculateSquaredDistance(first: Lab, second: Lab): number {
  const deltaL = first.L - second.L;
  const deltaA = first.a - second.a;
  const deltaB = first.b - second.b;
  return deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
}
