export { WalkthroughScreen as default } from '@/components/Walkthrough/WalkthroughScreen';
