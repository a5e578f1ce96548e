import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';

/** A key whose shaft turns a corner to make an L. */
export function Logo({ size = 36 }: { size?: number }) {
  const { solid, onSolid } = useTheme().tones.accent;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48" fill="none">
        <Rect width={48} height={48} rx={13} fill={solid} />
        <Circle cx={18} cy={15} r={5.5} stroke={onSolid} strokeWidth={4} />
        <Path
          d="M18 21v16h18v-6M28.5 37v-4"
          stroke={onSolid}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
