import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MenuSheet, type MenuItem } from '@/components/Sheet/MenuSheet';

interface ColorMenuSheetProps {
  readonly name: string;
  readonly index: number;
  readonly colorCount: number;
  readonly onMove: (index: number) => Promise<boolean>;
  readonly onRemove: () => void;
  readonly onClose: () => void;
}

/** Its Move items reorder without dragging, which a screen reader or a switch cannot do. */
export function ColorMenuSheet({
  name,
  index,
  colorCount,
  onMove,
  onRemove,
  onClose,
}: ColorMenuSheetProps): ReactNode {
  const moveToIndex = async (targetIndex: number): Promise<void> => {
    if (!(await onMove(targetIndex))) return;
    AccessibilityInfo.announceForAccessibility(
      `${name} is now ${targetIndex + 1} of ${colorCount}`,
    );
  };

  const items: (MenuItem | false)[] = [
    index > 1 && { icon: 'push-outline', title: 'Move to top', onPress: () => moveToIndex(0) },
    index > 0 && { icon: 'arrow-up', title: 'Move up', onPress: () => moveToIndex(index - 1) },
    index < colorCount - 1 && {
      icon: 'arrow-down',
      title: 'Move down',
      onPress: () => moveToIndex(index + 1),
    },
    { icon: 'trash-outline', title: 'Remove from palette', isDestructive: true, onPress: onRemove },
  ];
  return (
    <MenuSheet title={name} items={items.filter((item) => item !== false)} onClose={onClose} />
  );
}
