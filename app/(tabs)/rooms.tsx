export { RoomsScreen as default } from '@/components/Rooms/RoomsScreen';
