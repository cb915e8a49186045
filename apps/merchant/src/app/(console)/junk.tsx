export { JunkScreen as default } from '@/components/junk/JunkScreen';
