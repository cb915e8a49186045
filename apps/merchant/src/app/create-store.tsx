export { FirstStoreScreen as default } from '@/components/account/FirstStoreScreen';
