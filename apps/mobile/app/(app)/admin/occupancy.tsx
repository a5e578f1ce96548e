import { adminOnly } from '@/features/admin/admin-gate';
import { OccupancyScreen } from '@/features/admin/occupancy-screen';

export default adminOnly(OccupancyScreen);
