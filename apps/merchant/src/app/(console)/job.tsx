export { JobScreen as default } from '@/components/shell/JobScreen';
