export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
export { Root as default } from '@/components/shell/Root';
