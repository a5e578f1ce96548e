import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { QrCode } from './qr-code';
import { SurfaceInk, Text } from './text';
import { makeStyles, radius, space, useIsDesk, useTheme, type Tone } from './theme';

interface TicketProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  tone?: Tone;
  code: string;
  /** What the QR code carries. Without it the ticket shows only the digits. */
  qrValue?: string | null;
  note?: string;
  children?: ReactNode;
}

const NOTCH = 20;

/** A code as a perforated ticket: colour head, QR code and six large digits. */
export function Ticket({
  title,
  subtitle,
  icon,
  tone = 'info',
  code,
  qrValue,
  note,
  children,
}: TicketProps) {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  const { solid, onSolid } = useTheme().tones[tone];
  const notch = [styles.notch, useIsDesk() && styles.deskNotch];
  return (
    <View>
      <View style={[styles.head, { backgroundColor: solid }]}>
        <SurfaceInk value={onSolid}>
          <Row style={styles.headText}>
            {icon && <Icon icon={icon} size={26} />}
            <Stack gap="none" fill>
              <Text variant="subheading">{title}</Text>
              {subtitle ? <Text variant="small">{subtitle}</Text> : null}
            </Stack>
          </Row>
        </SurfaceInk>
        <View aria-hidden style={styles.perforation}>
          <View style={notch} />
          <View style={styles.dashes}>
            <Svg width="100%" height={2}>
              <Line
                x1="0"
                y1="1"
                x2="100%"
                y2="1"
                stroke={onSolid}
                strokeOpacity={0.5}
                strokeWidth={2}
                strokeDasharray="5 6"
              />
            </Svg>
          </View>
          <View style={notch} />
        </View>
      </View>
      <Stack gap="sm" style={styles.stub}>
        {qrValue ? <QrCode value={qrValue} label={t('qrCode', { title })} /> : null}
        <Text
          variant="figure"
          center
          selectable
          testID="ticket-code"
          maxFontSizeMultiplier={1.2}
          style={styles.code}
        >
          {code}
        </Text>
        {note ? (
          <Text variant="small" tone="muted" center>
            {note}
          </Text>
        ) : null}
        {children}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: {
    overflow: 'hidden',
    paddingBottom: space.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  headText: { paddingHorizontal: space.xl, paddingTop: 20, paddingBottom: space.sm },
  perforation: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -NOTCH / 2 },
  notch: {
    width: NOTCH,
    height: NOTCH,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  deskNotch: { backgroundColor: colors.canvas },
  dashes: { flex: 1, marginHorizontal: space.sm },
  stub: {
    padding: space.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  code: { letterSpacing: 6, fontVariant: ['tabular-nums'] },
}));
