import { adminOnly } from '@/features/admin/admin-gate';
import { StoreScreen } from '@/features/admin/store-screen';

export default adminOnly(StoreScreen);
