export { OptionGroupsScreen as default } from '@/components/options/OptionGroupsScreen';
