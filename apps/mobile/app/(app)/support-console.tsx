export { ConsoleScreen as default } from '@/features/support/console-screen';
