import { adminOnly } from '@/features/admin/admin-gate';
import { RequestsScreen } from '@/features/admin/requests-screen';

export default adminOnly(RequestsScreen);
