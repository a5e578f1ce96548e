export const Accuracy = { High: 4 };
export const requestForegroundPermissionsAsync = jest.fn(async () => ({ granted: true }));
/** Among London's sample stores. */
export const getCurrentPositionAsync = jest.fn(async () => ({
  coords: { latitude: 51.5136, longitude: -0.127, accuracy: 10 },
}));
