import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NativeWallArView, wallArModule } from '@/modules/wall-ar';
import type { WallAr, WallArViewProps } from '@/types/wall-ar.types';

function WallArView({
  material,
  isActive,
  onWallCountChange,
  onError,
}: WallArViewProps): ReactNode {
  if (!NativeWallArView) throw new Error('wallAr.View requires isSupported() to be true');
  return (
    <NativeWallArView
      paintColor={material.hex}
      roughness={material.roughness}
      isActive={isActive}
      onWallCountChange={({ nativeEvent }) => onWallCountChange(nativeEvent.wallCount)}
      onSessionError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const wallAr: WallAr = {
  isSupported: () => wallArModule?.isSupported() ?? false,
  View: WallArView,
};
