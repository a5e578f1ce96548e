export { ScanScreen as default } from '@/features/fobs/scan-screen';
