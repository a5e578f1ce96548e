export { EnrolScreen as default } from '@/features/fobs/enrol-screen';
