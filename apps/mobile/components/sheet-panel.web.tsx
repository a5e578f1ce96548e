// The draggable sheet needs Reanimated and Gesture Handler, which would outweigh the rest of the kit.
export { Dialog as SheetPanel } from './dialog';
