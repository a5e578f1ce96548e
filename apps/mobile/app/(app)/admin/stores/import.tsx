import { adminOnly } from '@/features/admin/admin-gate';
import { StoreImportScreen } from '@/features/admin/store-import-screen';

export default adminOnly(StoreImportScreen);
