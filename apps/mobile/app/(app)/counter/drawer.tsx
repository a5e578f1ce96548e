export { DrawerScreen as default } from '@/features/counter/drawer-screen';
