import type { PromptText } from '@/components/Scan/PromptSheet';
import type { CoachingReason } from '@/types/scan.types';

/** `distance` is the recommended distance from phone to wall, with its unit. */
export function getCoachingText(reason: CoachingReason, distance: string): PromptText {
  const textByReason: Record<CoachingReason, PromptText> = {
    'too-far': {
      icon: 'resize',
      title: 'Too far from the surface',
      message: `The flash barely reaches the wall. Hold your phone about ${distance} away, tilted a little, and calibrate from there.`,
    },
    'move-closer': {
      icon: 'resize',
      title: 'Move closer',
      message: `The flash is too faint from here. Hold your phone about ${distance} away, tilted a little, and calibrate from there.`,
    },
    'distance-changed': {
      icon: 'resize',
      title: 'Keep the same distance',
      message:
        'Your phone moved after it read the paper. Calibrate again, then move only the paper.',
    },
    'hold-still': {
      icon: 'hand-left',
      title: 'Hold still',
      message:
        'Your phone moved during the flash. Tuck in your elbows and keep it steady until the light goes off.',
    },
    'no-torch-signal': {
      icon: 'flash-off',
      title: 'The flash didn’t show',
      message:
        'Check that no finger or case covers it. A phone that is hot or low on battery may keep its flash off.',
    },
    pattern: {
      icon: 'grid',
      title: 'Aim at one plain color',
      message: 'There’s more than one color in the square. Move closer or find a plain patch.',
    },
    'light-changed': {
      icon: 'partly-sunny',
      title: 'The light changed',
      message: 'The wall now looks brighter than the paper did. Calibrate again in this light.',
    },
    'card-clipped': {
      icon: 'sunny',
      title: 'The paper has glare',
      message:
        'It’s too bright to read. Tilt your phone a little, stay out of direct sun and use matte paper.',
    },
    'card-uneven': {
      icon: 'scan',
      title: 'Fill the square with paper',
      message:
        'Part of the square shows the wall, a crease or a shadow. Hold the paper flat so it covers all of it.',
    },
    'card-colored': {
      icon: 'document',
      title: 'That doesn’t look like white paper',
      message:
        'Use plain printer paper, folded so the wall doesn’t show through, and hold it in the square.',
    },
    'capture-failed': {
      icon: 'camera',
      title: 'The camera missed that one',
      message:
        'It couldn’t take the picture. If this keeps happening, close other apps that use the camera.',
    },
  };
  return textByReason[reason];
}
