import { adminOnly } from '@/features/admin/admin-gate';
import { PricesScreen } from '@/features/admin/prices-screen';

export default adminOnly(PricesScreen);
