import type { ReactNode } from 'react';
import { MenuSheet } from '@/components/Sheet/MenuSheet';
import type { PhotoSource } from '@/types/image.types';

interface PhotoSourceSheetProps {
  readonly onSelect: (source: PhotoSource) => void;
  readonly onClose: () => void;
}

export function PhotoSourceSheet({ onSelect, onClose }: PhotoSourceSheetProps): ReactNode {
  return (
    <MenuSheet
      title="New photo"
      items={[
        { icon: 'image-outline', title: 'Choose photo', onPress: () => onSelect('library') },
        { icon: 'camera-outline', title: 'Take photo', onPress: () => onSelect('camera') },
      ]}
      onClose={onClose}
    />
  );
}
