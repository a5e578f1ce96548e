import { adminOnly } from '@/features/admin/admin-gate';
import { StoreEditScreen } from '@/features/admin/store-edit-screen';

export default adminOnly(StoreEditScreen);
