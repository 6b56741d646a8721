export { BackupScreen as default } from '@/components/Backup/BackupScreen';
