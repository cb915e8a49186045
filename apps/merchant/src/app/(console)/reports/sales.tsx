export { TakingsScreen as default } from '@/components/takings/TakingsScreen';
