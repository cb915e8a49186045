export { SpendReportScreen as default } from '@/components/report/SpendReportScreen';
