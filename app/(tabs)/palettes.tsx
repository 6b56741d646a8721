export { PalettesTabScreen as default } from '@/components/Palettes/PalettesTabScreen';
