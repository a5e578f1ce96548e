import { adminOnly } from '@/features/admin/admin-gate';
import { StoresScreen } from '@/features/admin/stores-screen';

export default adminOnly(StoresScreen);
