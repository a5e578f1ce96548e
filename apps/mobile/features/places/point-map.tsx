import { GoogleMap } from './google-map';
import { RangeRings } from './range-rings';

/** Google's map needs a key; without one, places are drawn by bearing and distance. */
export const PointMap = process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY ? GoogleMap : RangeRings;
