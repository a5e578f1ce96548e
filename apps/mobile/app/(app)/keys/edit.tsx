export { KeyEditScreen as default } from '@/features/keys/key-edit-screen';
