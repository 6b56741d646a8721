import type { Vector3 } from '@/types/color.types';

export function mapVector(
  vector: Vector3,
  transform: (value: number, index: number) => number,
): Vector3 {
  return [transform(vector[0], 0), transform(vector[1], 1), transform(vector[2], 2)];
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function addVectors(first: Vector3, second: Vector3): Vector3 {
  return [first[0] + second[0], first[1] + second[1], first[2] + second[2]];
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function multiplyVectors(first: Vector3, second: Vector3): Vector3 {
  return [first[0] * second[0], first[1] * second[1], first[2] * second[2]];
}

export function divideVectors(first: Vector3, second: Vector3): Vector3 {
  return [first[0] / second[0], first[1] / second[1], first[2] / second[2]];
}

/** Returns `start` at `weight` 0 and `end` at 1. */
export function interpolateVectors(start: Vector3, end: Vector3, weight: number): Vector3 {
  return [
    start[0] + (end[0] - start[0]) * weight,
    start[1] + (end[1] - start[1]) * weight,
    start[2] + (end[2] - start[2]) * weight,
  ];
}

/** `vectors` must not be empty. */
export function averageVectors(vectors: readonly Vector3[]): Vector3 {
  return scaleVector(vectors.reduce(addVectors), 1 / vectors.length);
}
