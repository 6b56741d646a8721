export { TabNavigator as default } from '@/components/App/TabNavigator';
