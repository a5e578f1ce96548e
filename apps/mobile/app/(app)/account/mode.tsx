export { ModeScreen as default } from '@/features/account/mode-screen';
