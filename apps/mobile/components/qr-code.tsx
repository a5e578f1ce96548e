import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { makeStyles, radius, space, useTheme } from './theme';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Always dark on white with a margin, which is what scanners expect. */
export function QrCode({ value, label, size = 168 }: QrCodeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.margin}>
      <QRCode value={value} size={size} color={colors.onPaper} backgroundColor={colors.paper} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  margin: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
}));
