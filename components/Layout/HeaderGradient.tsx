import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { LightStatusBar } from '@/components/Layout/LightStatusBar';
import { HEADER_GRADIENT } from '@/constants/design';

/** The teal background at the top of a screen, with a status bar that is legible on it. */
export function HeaderGradient({ children, ...viewProps }: ViewProps): ReactNode {
  return (
    <LinearGradient
      colors={HEADER_GRADIENT}
      locations={[0, 0.6, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...viewProps}
    >
      <LightStatusBar />
      {children}
    </LinearGradient>
  );
}
