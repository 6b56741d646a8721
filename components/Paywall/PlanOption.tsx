import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { PLAN_LABELS } from '@/constants/billing';
import { CARD_SHADOW, COLORS, RADII } from '@/constants/design';
import type { Product } from '@/types/billing.types';
import { describeOffer } from '@/utils/billing/describe-offer';

interface PlanOptionProps {
  readonly product: Product;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export function PlanOption({ product, isSelected, onSelect }: PlanOptionProps): ReactNode {
  const { name } = PLAN_LABELS[product.plan];
  const { caption } = describeOffer(product);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${product.displayPrice}, ${caption}`}
      onPress={() => onSelect()}
      style={[styles.option, isSelected && styles.selected]}
    >
      <AppText variant="captionStrong">{name}</AppText>
      <AppText variant="title">{product.displayPrice}</AppText>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {caption}
      </AppText>
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark" size={13} color={COLORS.onDark} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: 3,
    paddingVertical: 13,
    borderRadius: 18,
    borderWidth: 2,
    borderColor: COLORS.card,
    backgroundColor: COLORS.card,
    boxShadow: CARD_SHADOW,
  },
  selected: { borderColor: COLORS.accent },
  checkmark: {
    position: 'absolute',
    top: -8,
    right: -6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.card,
    backgroundColor: COLORS.accent,
  },
});
