export { DishesSoldScreen as default } from '@/components/takings/DishesSoldScreen';
