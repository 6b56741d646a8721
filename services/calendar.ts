// The current API returns one identifier on iOS and looks events up by another; the legacy API does not.
import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from '@/types/calendar.types';

/** The `code` of expo-calendar's `EventNotFoundException` on iOS and on Android. */
const EVENT_NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

export const calendar: Calendar = {
  hasPermission: async () => (await ExpoCalendar.getCalendarPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCalendar.requestCalendarPermissionsAsync()).granted,
  async createEvent(event) {
    const calendarId = await findWritableCalendarId();
    return calendarId ? ExpoCalendar.createEventAsync(calendarId, event) : null;
  },
  getEventStartDate,
  async deleteEvent(eventId) {
    // Android rejects the deletion of a missing event with the same code as a real failure.
    if (await getEventStartDate(eventId)) await ExpoCalendar.deleteEventAsync(eventId);
  },
};

async function getEventStartDate(eventId: string): Promise<Date | null> {
  try {
    return new Date((await ExpoCalendar.getEventAsync(eventId)).startDate);
  } catch (error) {
    if (EVENT_NOT_FOUND_CODES.includes((error as { code: string }).code)) return null;
    throw error;
  }
}

async function findWritableCalendarId(): Promise<string | undefined> {
  // Without the entity type, iOS also requires the permission for Apple's Reminders app.
  const calendars = await ExpoCalendar.getCalendarsAsync(ExpoCalendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
  const defaultId = await findDefaultCalendarId();
  const preferredCalendar =
    writableCalendars.find(({ id }) => id === defaultId) ??
    writableCalendars.find(({ isPrimary, isVisible }) => isPrimary && isVisible) ??
    writableCalendars.find(({ isVisible }) => isVisible) ??
    writableCalendars.at(0);
  return preferredCalendar?.id;
}

/** Only iOS has a default calendar, and it rejects if the user has none. */
async function findDefaultCalendarId(): Promise<string | undefined> {
  if (Platform.OS !== 'ios') return undefined;
  return (await ExpoCalendar.getDefaultCalendarAsync().catch(() => undefined))?.id;
}
