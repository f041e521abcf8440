import { Children, createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fontFamilies, maxFontScales, typography, type ColorName, type TextVariant } from '@/constants/theme';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
  /** Semibold in the system font, bold in the monospaced one. */
  isBold?: boolean;
  isCentered?: boolean;
  /** For a layout that cannot grow: one line, and a lower limit on the system text size. */
  isChrome?: boolean;
}

const ParentTextContext = createContext<{ maxFontScale: number; isMono: boolean; canShrink: boolean }>({
  maxFontScale: maxFontScales.content,
  isMono: false,
  canShrink: false,
});

const CHROME_TEXT = { maxFontScale: maxFontScales.chrome, isMono: false, canShrink: false };

/** Gives all text in `children` the size limit of `isChrome`, and lets it wrap. */
export function ChromeTextScope({ children }: { children: ReactNode }) {
  return <ParentTextContext value={CHROME_TEXT}>{children}</ParentTextContext>;
}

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
  const parentText = use(ParentTextContext);
  const maxFontScale = isChrome ? maxFontScales.chrome : parentText.maxFontScale;
  const canShrink = textProps.adjustsFontSizeToFit ?? parentText.canShrink;
  const ownText = useMemo(() => ({ maxFontScale, isMono, canShrink }), [maxFontScale, isMono, canShrink]);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={isChrome ? 1 : undefined}
      {...textProps}
      style={[
        styles.reset,
        parentText.isMono && styles.systemFont,
        typography[variant],
        { color: colors[color] },
        isBold && (isMono ? styles.monoBold : styles.bold),
        isCentered && styles.centered,
        canShrink && styles.naturalLineHeight,
        style,
      ]}
    >
      <ParentTextContext value={ownText}>{isMono ? Children.map(children, narrowSpaces) : children}</ParentTextContext>
    </Text>
  );
}

/** Sets spaces in the system font, because a monospaced space separates a value too far from its unit. */
function narrowSpaces(child: ReactNode): ReactNode {
  if (typeof child !== 'string') return child;
  return child.split(/( )/).map((part, index) =>
    part === ' ' ? (
      <Text key={index} style={styles.systemFont}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

const styles = StyleSheet.create({
  // Nested text would otherwise inherit these from its parent.
  reset: { fontWeight: '400', letterSpacing: 0 },
  // Only inside monospaced text: Android draws the weights 500 and 600 of a named family as 400.
  systemFont: { fontFamily: fontFamilies.system },
  bold: { fontWeight: '600' },
  monoBold: { fontFamily: fontFamilies.monoBold },
  centered: { textAlign: 'center' },
  // A fixed line height does not shrink. When rounding makes the view shorter than it, iOS shrinks the text to 4 points.
  naturalLineHeight: { lineHeight: undefined },
});
