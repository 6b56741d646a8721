import type { ComponentType, ReactNode } from 'react';

export interface CalendarEvent {
  readonly title: string;
  readonly notes: string;
  readonly startDate: Date;
  readonly endDate: Date;
}

/** The device calendar. The event methods reject without permission. */
export interface Calendar {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Resolves to the event's id, or to null if the device has no writable calendar. */
  createEvent(event: CalendarEvent): Promise<string | null>;
  /** Resolves to null if the event no longer exists. */
  getEventStartDate(eventId: string): Promise<Date | null>;
  /** Also resolves if the event no longer exists. */
  deleteEvent(eventId: string): Promise<void>;
}

export interface DatePickerProps {
  readonly label: string;
  readonly value: Date;
  readonly minimumDate: Date;
  readonly maximumDate: Date;
  readonly onChange: (date: Date) => void;
  /** Draws the control that opens the picker, on a platform where the picker is a dialog. */
  readonly renderTrigger: (openDialog: () => void) => ReactNode;
}

export type DatePickerComponent = ComponentType<DatePickerProps>;
