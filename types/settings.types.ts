export type UnitSystem = 'metric' | 'imperial';

export interface Settings {
  readonly hasFinishedWalkthrough: boolean;
  /** Null follows the device region. */
  readonly unitSystem: UnitSystem | null;
  /** Printed on specification PDFs; empty until the designer enters it. */
  readonly studioName: string;
}
