export { TakenOffScreen as default } from '@/components/takings/TakenOffScreen';
