import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
