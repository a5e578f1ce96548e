export { FinderScreen as default } from '@/features/stores/finder-screen';
