import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/** A 390 × 400 drawing area that scales to fit its parent. */
export function IllustrationCanvas({ children }: PropsWithChildren): ReactNode {
  return (
    <Svg
      aria-hidden
      viewBox="0 0 390 400"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
