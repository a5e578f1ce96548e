export { ReportScreen as default } from '@/features/stock-take/report-screen';
