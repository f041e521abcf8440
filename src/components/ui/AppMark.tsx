import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

const PALETTES = {
  active: { sky: colors.accent, foreground: colors.textPrimary, distant: colors.accentLight },
  inactive: { sky: colors.track, foreground: colors.textSecondary, distant: colors.textTertiary },
};

/** The decoded part of the picture: a block with rounded top corners, then three scan lines. */
const DECODED_LINES_PATH = 'M0 8a8 8 0 0 1 8-8h64a8 8 0 0 1 8 8v15H0zM0 24h80v6.4H0zM0 31.8h80v5.8H0zM0 39.4h80v5.2H0z';

/** The app icon's motif, a picture that arrives line by line, for empty states. */
export function AppMark({ isActive = false, width = 80 }: { isActive?: boolean; width?: number }) {
  const clipId = useId();
  const palette = isActive ? PALETTES.active : PALETTES.inactive;
  return (
    <Svg width={width} height={width * 0.8} viewBox="0 0 80 64" aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={DECODED_LINES_PATH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={80} height={45} fill={palette.sky} />
        <Circle cx={60} cy={13} r={6} fill={palette.foreground} />
        <Path d="M44 45 61 24 78 45Z" fill={palette.distant} />
        <Path d="M0 45v-3l13-17 3.5 3.5L31 12l28 33Z" fill={palette.foreground} />
      </G>
      <Rect y={46.6} width={80} height={4} rx={2} fill={colors.track} />
      <Rect y={46.6} width={44} height={4} rx={2} fill={palette.foreground} />
      <Circle cx={48.5} cy={48.6} r={2} fill={colors.accent} />
      <Rect y={53.8} width={80} height={3.4} rx={1.7} fill={colors.track} />
      <Rect x={3} y={61} width={74} height={3} rx={1.5} fill={colors.track} />
    </Svg>
  );
}
