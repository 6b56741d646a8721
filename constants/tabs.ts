export const TABS = [
  { routeName: 'index', label: 'Scan', icon: 'scan' },
  { routeName: 'palettes', label: 'Palettes', icon: 'color-palette' },
  { routeName: 'rooms', label: 'Rooms', icon: 'cube' },
  { routeName: 'discover', label: 'Discover', icon: 'compass' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;
