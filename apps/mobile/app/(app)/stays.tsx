export { StaysScreen as default } from '@/features/stays/stays-screen';
