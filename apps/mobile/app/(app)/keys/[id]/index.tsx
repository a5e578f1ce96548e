export { KeyScreen as default } from '@/features/keys/key-screen';
