/** The CIE 1960 chromaticity of a black body, by Krystek's (1985) fit for 1000–15000 K. */
export function calculatePlanckianUv(kelvin: number): { readonly u: number; readonly v: number } {
  const kelvinSquared = kelvin * kelvin;
  return {
    u:
      (0.860117757 + 1.54118254e-4 * kelvin + 1.28641212e-7 * kelvinSquared) /
      (1 + 8.42420235e-4 * kelvin + 7.08145163e-7 * kelvinSquared),
    v:
      (0.317398726 + 4.22806245e-5 * kelvin + 4.20481691e-8 * kelvinSquared) /
      (1 - 2.89741816e-5 * kelvin + 1.61456053e-7 * kelvinSquared),
  };
}
