import { Alert, type AlertButton } from 'react-native';
import type { Dialogs } from '@/types/device.types';

export const dialogs: Dialogs = {
  askChoice: ({ title, message, choices, cancelLabel = 'Cancel' }) =>
    new Promise((resolve) => {
      const cancel = (): void => resolve(null);
      const choiceButtons = choices.map(({ value, label, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: 'cancel', onPress: cancel }, ...choiceButtons],
        {
          cancelable: true,
          onDismiss: cancel,
        },
      );
    }),
};
