import { adminOnly } from '@/features/admin/admin-gate';
import { SupportLogScreen } from '@/features/support/log-screen';

export default adminOnly(SupportLogScreen);
