import { describeDueDate } from '@/utils/reminders/describe-due-date';

describe('describeDueDate', () => {
  it.each([
    ['2027-03-12', 'Overdue', true],
    ['2027-03-13', 'Due today', true],
    ['2027-03-14', 'Tomorrow', false],
    ['2027-03-25', 'In 12 days', false],
    ['2028-03-13', 'In 1 year', false],
    ['2028-09-13', 'In 18 months', false],
    ['2029-03-13', 'In 2 years', false],
  ])('describes %s as %j late on 13 March 2027', (dueDate, label, isDue) => {
    expect(describeDueDate(dueDate, new Date('2027-03-13T23:30'))).toEqual({ label, isDue });
  });
});
