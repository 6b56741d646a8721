import { View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { AppText } from '@/components/Text/AppText';
import { presentOverlay } from '@/dev/overlays/SystemOverlay';
import type { Dialogs } from '@/types/device.types';

/** Draws the system alert, which react-native-web lacks. */
export const fakeDialogs: Dialogs = {
  askChoice: ({ title, message, choices, cancelLabel = 'Cancel' }) =>
    presentOverlay((close) => (
      <View role="alertdialog" aria-label={title}>
        <Card isPadded>
          <AppText variant="headline">{title}</AppText>
          {!!message && <AppText>{message}</AppText>}
          {choices.map(({ value, label, isDestructive }) => (
            <Button
              key={value}
              label={label}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => close(value)}
            />
          ))}
          <Button label={cancelLabel} variant="secondary" onPress={() => close(null)} />
        </Card>
      </View>
    )),
};
