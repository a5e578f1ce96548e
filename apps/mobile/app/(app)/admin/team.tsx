import { adminOnly } from '@/features/admin/admin-gate';
import { TeamScreen } from '@/features/admin/team-screen';

export default adminOnly(TeamScreen);
