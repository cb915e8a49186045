export { MoreScreen as default } from '@/components/shell/MoreScreen';
