import { v4 as createUuid } from 'uuid';
import { createDevStore } from '@/dev/create-dev-store';
import type { Calendar } from '@/types/calendar.types';

interface CalendarState {
  readonly permission: 'undetermined' | 'granted' | 'denied';
  readonly availability: 'writable' | 'read-only' | 'failing';
  readonly events: readonly Readonly<Record<'id' | 'title' | 'notes' | 'startDate', string>>[];
}

export const useCalendarState = createDevStore<CalendarState>('calendar', {
  permission: 'undetermined',
  availability: 'writable',
  events: [],
});

const { getState, setState } = useCalendarState;

export function removeFakeEvent(eventId: string): void {
  setState({ events: getState().events.filter(({ id }) => id !== eventId) });
}

function assertAccess(): void {
  const { permission, availability } = getState();
  if (permission !== 'granted') throw new Error(`Calendar permission is ${permission}`);
  if (availability === 'failing') throw new Error('Simulated calendar failure');
}

export const fakeCalendar: Calendar = {
  hasPermission: async () => getState().permission === 'granted',
  async requestPermission() {
    if (getState().permission === 'undetermined') setState({ permission: 'granted' });
    return getState().permission === 'granted';
  },
  async createEvent({ title, notes, startDate }) {
    assertAccess();
    if (getState().availability === 'read-only') return null;
    const event = { id: createUuid(), title, notes, startDate: startDate.toISOString() };
    setState({ events: [...getState().events, event] });
    return event.id;
  },
  async getEventStartDate(eventId) {
    assertAccess();
    const event = getState().events.find(({ id }) => id === eventId);
    return event ? new Date(event.startDate) : null;
  },
  async deleteEvent(eventId) {
    assertAccess();
    removeFakeEvent(eventId);
  },
};
