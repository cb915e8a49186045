export { DisplayScreen as default } from '@/components/display/DisplayScreen';
