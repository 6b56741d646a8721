export { ColorsOfYearScreen as default } from '@/components/Discover/ColorsOfYearScreen';
