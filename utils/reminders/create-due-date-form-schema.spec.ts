import { createDueDateFormSchema } from '@/utils/reminders/create-due-date-form-schema';

function validateDueDate(dueDate: string, localTime: string) {
  return createDueDateFormSchema(() => new Date(localTime)).safeParse({ dueDate }).error?.issues[0]
    .message;
}

describe('createDueDateFormSchema', () => {
  it.each(['2027-03-13T23:59', '2027-03-14T08:59'])('accepts 14 March at %s', (localTime) => {
    expect(validateDueDate('2027-03-14', localTime)).toBeUndefined();
  });

  it.each([
    ['2027-03-13', 'It’s too late for that date. Choose a later one.'],
    ['2027-03-14', 'It’s too late for that date. Choose a later one.'],
    ['2042-03-15', 'Choose a date within 15 years.'],
    ['2028-02-30', 'Choose a date.'],
  ])('rejects %s at 09:00 on 14 March 2027', (dueDate, expected) => {
    expect(validateDueDate(dueDate, '2027-03-14T09:00')).toBe(expected);
  });
});
