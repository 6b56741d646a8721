/** The walkthrough's last card and the Scan tab explain camera access in the same words. */
export const PERMISSION_TEXT = {
  undetermined: {
    title: 'Let the camera read your wall',
    message: 'Color is measured on your phone. Pictures are never kept or uploaded.',
    actionLabel: 'Allow',
  },
  denied: {
    title: 'Camera access is off',
    message:
      'Swatchlight needs the camera to read a wall’s color. Turn it on in Settings. Pictures never leave your phone.',
    actionLabel: 'Open Settings',
  },
} as const;
