import type { ReactNode } from 'react';
import { TextButton } from '@/components/Button/TextButton';
import { ListRow } from '@/components/List/ListRow';
import { ChoiceControl } from '@/dev/controls/ChoiceControl';
import { ControlSection } from '@/dev/controls/ControlSection';
import { removeFakeEvent, useCalendarState } from '@/dev/fakeCalendar';

const { setState } = useCalendarState;

export function CalendarControls(): ReactNode {
  const { permission, availability, events } = useCalendarState();
  return (
    <ControlSection title="Calendar">
      <ChoiceControl
        label="Calendar permission"
        options={{ 'Not asked': 'undetermined', Granted: 'granted', Denied: 'denied' }}
        value={permission}
        onChange={(value) => setState({ permission: value })}
      />
      <ChoiceControl
        label="Calendars"
        options={{ Writable: 'writable', 'Read-only': 'read-only', Failing: 'failing' }}
        value={availability}
        onChange={(value) => setState({ availability: value })}
      />
      {events.map(({ id, title, startDate }) => (
        <ListRow
          key={id}
          icon="calendar"
          title={title}
          subtitle={new Date(startDate).toLocaleString()}
          trailing={
            <TextButton
              label="Delete"
              accessibilityLabel={`Delete event ${title}`}
              onPress={() => removeFakeEvent(id)}
            />
          }
        />
      ))}
    </ControlSection>
  );
}
