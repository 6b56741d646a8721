import type { Matrix3, Vector3 } from '@/types/color.types';

/** Returns `matrix · vector`. */
export function transformVector(matrix: Matrix3, vector: Vector3): Vector3 {
  return [
    calculateDotProduct(matrix[0], vector),
    calculateDotProduct(matrix[1], vector),
    calculateDotProduct(matrix[2], vector),
  ];
}

function calculateDotProduct(row: Vector3, vector: Vector3): number {
  return row[0] * vector[0] + row[1] * vector[1] + row[2] * vector[2];
}
