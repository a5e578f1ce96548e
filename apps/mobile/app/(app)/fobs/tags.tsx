export { TagsScreen as default } from '@/features/fobs/tags-screen';
