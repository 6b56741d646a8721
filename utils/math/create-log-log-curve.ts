/**
 * Returns the function that joins each of the ascending, positive `inputs` to its output by straight
 * lines in log-log space. The first and the last line extend past the ends.
 */
export function createLogLogCurve(
  inputs: readonly number[],
  outputs: readonly number[],
): (input: number) => number {
  const exponents = inputs
    .slice(1)
    .map(
      (end, index) => Math.log(outputs[index + 1] / outputs[index]) / Math.log(end / inputs[index]),
    );
  return (input) => {
    let index = 0;
    while (index < exponents.length - 1 && input > inputs[index + 1]) index += 1;
    return outputs[index] * (input / inputs[index]) ** exponents[index];
  };
}
