// Only the top screen stays mounted. A day of clicking through the sidebar would otherwise pile up
// hidden screens, each reloading on every live change.
export { Slot as Screens } from 'expo-router';
