export { RoomScanScreen as default } from '@/components/RoomScan/RoomScanScreen';
