import { View, type ViewProps } from 'react-native';

export const Camera = { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) };

/** Tests show it a code with `fireEvent(camera, 'barcodeScanned', { data })`. */
export const CameraView = (props: ViewProps) => <View testID="camera" {...props} />;
