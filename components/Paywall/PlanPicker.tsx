import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanOption } from '@/components/Paywall/PlanOption';
import { SPACING } from '@/constants/design';
import type { Plan, Product } from '@/types/billing.types';

interface PlanPickerProps {
  readonly products: readonly Product[];
  readonly selectedPlan: Plan;
  readonly onSelect: (plan: Plan) => void;
}

/** The cards wrap when a long price or large text does not fit in one row. */
export function PlanPicker({ products, selectedPlan, onSelect }: PlanPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plus plans" style={styles.row}>
      {products.map((product) => (
        <PlanOption
          key={product.plan}
          product={product}
          isSelected={product.plan === selectedPlan}
          onSelect={() => onSelect(product.plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
