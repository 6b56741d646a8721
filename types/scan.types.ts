import type { Lab } from '@/types/color.types';
import type {
  CardRejectionReason,
  FlashRefusalReason,
  LightMetrics,
  LightState,
} from '@/types/measurement.types';

export type ScanMethod = 'standard' | 'flash' | 'ambient';

/** A measured color that is not stored yet, and so has used no free scan. */
export interface Reading {
  readonly lab: Lab;
  readonly method: ScanMethod;
  readonly lightState: LightState;
  /** The ambient light's correlated color temperature in kelvin. */
  readonly cctEstimate: number;
  /** False makes it a rough match. */
  readonly isCalibrated: boolean;
  /** True when the light seemed to change after calibration and the user continued. */
  readonly isLightUncertain?: boolean;
}

/** Matches are derived from `lab` on display, so they follow catalog updates. */
export interface Scan extends Reading {
  readonly id: string;
  readonly createdAt: string;
  /** `lab` as `#RRGGBB`, limited to the sRGB gamut. */
  readonly hex: string;
  readonly usedFreeQuota: boolean;
  /** True for a scan from a backup file, which has no free retake. */
  readonly isImported?: boolean;
}

/** What entitles the user to the next result. `locked` opens the paywall. */
export type ScanAccess = 'retake' | 'plus' | 'free-scan' | 'locked';

export type RefusedLightState = Exclude<LightState, 'good'>;

export type CoachingReason =
  FlashRefusalReason | `card-${CardRejectionReason}` | 'light-changed' | 'capture-failed';

export interface LightRefusal {
  readonly status: 'light-refused';
  readonly lightState: RefusedLightState;
  readonly metrics: LightMetrics;
  /** The ambient estimate, or null where the light rules it out. */
  readonly nextOutcome: CaptureOutcome | null;
}

export interface ScanQuestion {
  readonly status: 'uncalibrated' | 'resembles-card' | 'light-uncertain';
  /** What follows if the user continues anyway. */
  readonly nextOutcome: CaptureOutcome;
}

/** A capture that needs the user's decision. Each status is one sheet. */
export type ScanPrompt =
  | LightRefusal
  | { readonly status: 'needs-coaching'; readonly reason: CoachingReason }
  | ScanQuestion;

export type CaptureOutcome =
  ScanPrompt | { readonly status: 'accepted'; readonly reading: Reading };
