export { RemindersScreen as default } from '@/components/Reminders/RemindersScreen';
