import { useWindowDimensions } from 'react-native';

/** Below this height the regular Receive layout would leave the picture less room than its instruments. */
const MIN_REGULAR_HEIGHT = 760;

export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
