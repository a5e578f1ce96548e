export { NoticePreferencesScreen as default } from '@/features/notices/preferences-screen';
