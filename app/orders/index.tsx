export { OrdersScreen as default } from '@/components/Orders/OrdersScreen';
