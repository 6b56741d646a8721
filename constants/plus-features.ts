import type { PlusFeature } from '@/types/billing.types';

/** `reason` tells the user why a lock or the paywall appeared. */
export const PLUS_FEATURES = {
  scans: {
    name: 'Unlimited scans',
    icon: 'infinite',
    reason: 'You’ve used your free scans',
    description: 'Scan as many walls and fabrics as you like.',
  },
  flash: {
    name: 'Flash verification',
    icon: 'flash',
    reason: 'Flash verification is part of Plus',
    description: 'Get a steadier match in warm or dim light.',
  },
  photo: {
    name: 'Photo palettes',
    icon: 'image',
    reason: 'Photo palettes are part of Plus',
    description: 'Turn any picture into five real paints.',
  },
  'wall-preview': {
    name: 'Wall preview',
    icon: 'eye',
    reason: 'Wall preview is part of Plus',
    description: 'See a paint and its sheen on a photo of your wall.',
  },
  'light-preview': {
    name: 'Light preview',
    icon: 'bulb',
    reason: 'Light preview is part of Plus',
    description: 'See a paint under bulbs, daylight and LEDs.',
  },
  daily: {
    name: 'Daily palette',
    icon: 'sunny',
    reason: 'The daily palette is part of Plus',
    description: 'New paints each day, tuned to your taste.',
  },
  mood: {
    name: 'Mood search',
    icon: 'sparkles',
    reason: 'Mood search is part of Plus',
    description: 'Describe a feeling and get its palettes.',
  },
  harmony: {
    name: 'Color harmony',
    icon: 'color-filter',
    reason: 'Color harmony is part of Plus',
    description: 'Find the paints that go with your color.',
  },
  spec: {
    name: 'Client spec PDFs',
    icon: 'document-text',
    reason: 'Spec PDFs are part of Plus',
    description: 'Send a paint spec under your studio’s name.',
  },
  clients: {
    name: 'Multiple clients',
    icon: 'people',
    reason: 'Multiple clients are part of Plus',
    description: 'Keep projects for all of your clients.',
  },
} as const satisfies Record<PlusFeature, object>;

/** Replaces the `wall-preview` entry on a device that has AR. */
export const AR_PREVIEW_FEATURE = {
  name: 'AR preview',
  icon: 'eye',
  reason: 'AR preview is part of Plus',
  description: 'See a paint and its sheen live on your own walls.',
} as const;
