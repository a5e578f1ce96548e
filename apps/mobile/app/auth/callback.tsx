export { CallbackScreen as default } from '@/features/platform-login/callback-screen';
