/** @jest-environment ./test/time-zone-environment.js */
import { Platform } from 'react-native';
import { createReminder } from '@/test/create-reminder';
import { createReminderEvent } from '@/utils/reminders/create-reminder-event';

declare function setTimeZone(timeZone: string): void;

const nativeCalendar = {
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  getEventByIdAsync: jest.fn(),
  saveEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
};
// expo-calendar's JavaScript runs unchanged. It looks its native module up here when it loads.
Object.assign(globalThis.expo.modules, { ExpoCalendar: nativeCalendar });
const { calendar } =
  jest.requireActual<typeof import('@/services/calendar')>('@/services/calendar');

const createEvent = () =>
  calendar.createEvent(createReminderEvent(createReminder({ dueDate: '2027-03-14' }), null));
const getSavedEvent = () => nativeCalendar.saveEventAsync.mock.calls[0][0];

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  nativeCalendar.getCalendarsAsync.mockResolvedValue([
    { id: 'work', allowsModifications: true },
    { id: 'home', allowsModifications: true },
  ]);
  nativeCalendar.getDefaultCalendarAsync.mockResolvedValue({ id: 'home' });
  nativeCalendar.saveEventAsync.mockResolvedValue('event-1');
});

describe('calendar.createEvent', () => {
  it.each([
    ['America/Los_Angeles', '2027-03-14T16:00:00.000Z'],
    ['Europe/Berlin', '2027-03-14T08:00:00.000Z'],
    ['Australia/Sydney', '2027-03-13T22:00:00.000Z'],
  ])('starts the event at 09:00 on 14 March in %s', async (timeZone, expected) => {
    setTimeZone(timeZone);

    await createEvent();

    expect(getSavedEvent().startDate).toBe(expected);
  });

  it('uses the default calendar on iOS, and lists only event calendars', async () => {
    expect(await createEvent()).toBe('event-1');

    expect(getSavedEvent().calendarId).toBe('home');
    expect(nativeCalendar.getCalendarsAsync).toHaveBeenCalledWith('event');
  });

  it('uses a writable calendar when iOS has no default', async () => {
    nativeCalendar.getDefaultCalendarAsync.mockRejectedValue({
      code: 'ERR_DEFAULT_CALENDAR_NOT_FOUND',
    });

    await createEvent();

    expect(getSavedEvent().calendarId).toBe('work');
  });

  it('prefers a visible primary calendar on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    nativeCalendar.getCalendarsAsync.mockResolvedValue([
      { id: '1', allowsModifications: true, isPrimary: true, isVisible: false },
      { id: '2', allowsModifications: true, isPrimary: false, isVisible: true },
      { id: '3', allowsModifications: true, isPrimary: true, isVisible: true },
    ]);

    await createEvent();

    expect(getSavedEvent().calendarId).toBe('3');
  });

  it('resolves to null when every calendar is read-only', async () => {
    nativeCalendar.getCalendarsAsync.mockResolvedValue([
      { id: 'home', allowsModifications: false },
    ]);

    expect(await createEvent()).toBeNull();
  });
});

describe('calendar.deleteEvent', () => {
  it('deletes an existing event by its id', async () => {
    nativeCalendar.getEventByIdAsync.mockResolvedValue({
      id: 'event-1',
      startDate: '2027-03-14T16:00:00.000Z',
    });

    await calendar.deleteEvent('event-1');

    expect(nativeCalendar.deleteEventAsync).toHaveBeenCalledWith(
      { id: 'event-1' },
      { futureEvents: false },
    );
  });

  it.each(['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'])(
    'resolves when the lookup fails with %s',
    async (code) => {
      nativeCalendar.getEventByIdAsync.mockRejectedValue({ code });

      await calendar.deleteEvent('event-1');

      expect(nativeCalendar.deleteEventAsync).not.toHaveBeenCalled();
    },
  );

  it('rejects on any other failure', async () => {
    nativeCalendar.getEventByIdAsync.mockRejectedValue(
      new Error('CALENDAR permission is required'),
    );

    await expect(calendar.deleteEvent('event-1')).rejects.toThrow('permission');
  });
});
