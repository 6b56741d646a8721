import type { BadgeProps } from '@/components/Chip/Badge';
import type { Scan, ScanMethod } from '@/types/scan.types';

const ROUGH_BADGE: BadgeProps = { label: 'Rough match', icon: 'alert-circle', tone: 'warning' };
const UNCERTAIN_BADGE: BadgeProps = {
  label: 'Light uncertain',
  icon: 'help-circle',
  tone: 'warning',
};

const METHOD_BADGES: Record<ScanMethod, BadgeProps> = {
  standard: { label: 'Standard', icon: 'sunny' },
  flash: { label: 'Flash-verified', icon: 'flash' },
  ambient: { label: 'Ambient estimate', icon: 'bulb', tone: 'warning' },
};

export function listScanBadges({ method, isCalibrated, isLightUncertain }: Scan): BadgeProps[] {
  const methodBadge = METHOD_BADGES[method];
  if (!isCalibrated) return [ROUGH_BADGE, methodBadge];
  return isLightUncertain ? [UNCERTAIN_BADGE, methodBadge] : [methodBadge];
}
