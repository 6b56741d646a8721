export { ScanScreen as default } from '@/components/Scan/ScanScreen';
