import type { ReactNode } from 'react';
import { ListRow } from '@/components/List/ListRow';
import { ChoiceControl } from '@/dev/controls/ChoiceControl';
import { ControlSection } from '@/dev/controls/ControlSection';
import { simulateNotificationTap, useNotificationState } from '@/dev/fakeNotifications';

const { setState } = useNotificationState;

export function NotificationControls(): ReactNode {
  const { permission, scheduled } = useNotificationState();
  return (
    <ControlSection title="Notifications">
      <ChoiceControl
        label="Notification permission"
        options={{ 'Not asked': 'undetermined', Granted: 'granted', Denied: 'denied' }}
        value={permission}
        onChange={(value) => setState({ permission: value })}
      />
      {scheduled.map(({ id, title, date, path }) => (
        <ListRow
          key={id}
          icon="notifications"
          title={title}
          subtitle={new Date(date).toLocaleString()}
          onPress={() => simulateNotificationTap(path)}
        />
      ))}
    </ControlSection>
  );
}
