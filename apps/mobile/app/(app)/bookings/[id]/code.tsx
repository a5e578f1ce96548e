export { CodeEditScreen as default } from '@/features/codes/code-edit-screen';
