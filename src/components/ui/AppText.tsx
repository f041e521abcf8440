import { Children, createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fontFamilies, maxFontScales, typography, type ColorName, type TextVariant } from '@/constants/theme';

export interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
  /** Semibold in the system font, bold in the monospaced one. */
  isBold?: boolean;
  isCentered?: boolean;
  /** For a layout that cannot grow: one line, and a lower limit on the system text size. */
  isChrome?: boolean;
}

/** Nested text takes the size limit of its parent. */
const MaxFontScaleContext = createContext<number>(maxFontScales.content);

export function AppText({
  variant,
  color = 'textPrimary',
  isBold = false,
  isCentered = false,
  isChrome = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const isMono = 'fontFamily' in typography[variant];
  const inheritedMaxFontScale = use(MaxFontScaleContext);
  const maxFontScale = isChrome ? maxFontScales.chrome : inheritedMaxFontScale;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={isChrome ? 1 : undefined}
      {...textProps}
      style={[
        styles.reset,
        typography[variant],
        { color: colors[color] },
        isBold && (isMono ? styles.monoBold : styles.bold),
        isCentered && styles.centered,
        style,
      ]}
    >
      <MaxFontScaleContext value={maxFontScale}>
        {isMono ? Children.map(children, narrowSpaces) : children}
      </MaxFontScaleContext>
    </Text>
  );
}

/** Sets spaces in the system font, because a monospaced space separates a value too far from its unit. */
function narrowSpaces(child: ReactNode): ReactNode {
  if (typeof child !== 'string') return child;
  return child.split(/( )/).map((part, index) =>
    part === ' ' ? (
      <Text key={index} style={styles.reset}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

const styles = StyleSheet.create({
  // Nested text would otherwise inherit these from its parent.
  reset: { fontFamily: fontFamilies.system, fontWeight: '400', letterSpacing: 0 },
  bold: { fontWeight: '600' },
  monoBold: { fontFamily: fontFamilies.monoBold },
  centered: { textAlign: 'center' },
});
