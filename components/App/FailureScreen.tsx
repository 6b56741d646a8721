import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { COLORS } from '@/constants/design';

interface FailureScreenProps {
  readonly title: string;
  readonly message: string;
  readonly action: ButtonProps;
}

/** Needs no router and no services, so it still renders when either has failed. */
export function FailureScreen({ title, message, action }: FailureScreenProps): ReactNode {
  return (
    <View style={styles.screen}>
      <StatusBar style="dark" />
      <EmptyState icon="alert" tone="warning" title={title} message={message}>
        <Button {...action} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
});
