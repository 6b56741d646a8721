import { Matrix } from 'ml-matrix';

/** The covariance of a sum of independent `errors`, each a displacement at one standard deviation. */
export function calculateCovariance(errors: readonly (readonly number[])[]): Matrix {
  const rows = new Matrix(errors);
  return rows.transpose().mmul(rows);
}
