// react-native-maps has no web build.
export { RangeRings as PointMap } from './range-rings';
