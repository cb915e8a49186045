export { ConsoleTabs as default } from '@/components/shell/ConsoleTabs';
