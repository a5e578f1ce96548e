export { DeleteScreen as default } from '@/features/account/delete-screen';
