export { PlatformsScreen as default } from '@/features/platform-login/platforms-screen';
