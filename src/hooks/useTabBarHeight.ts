import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_HEIGHT = 49;
/** Keeps the labels off the screen edge on a phone without a bottom inset. */
const MIN_BOTTOM_PADDING = 3;

/** Returns the height of the tab bar, bottom inset included. */
export function useTabBarHeight(): number {
  return TAB_HEIGHT + Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
}
