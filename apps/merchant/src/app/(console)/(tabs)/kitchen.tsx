export { KitchenScreen as default } from '@/components/kitchen/KitchenScreen';
