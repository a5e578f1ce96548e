export { LogOutScreen as default } from '@/features/fobs/log-out-screen';
