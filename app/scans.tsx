export { RecentScansScreen as default } from '@/components/Result/RecentScansScreen';
