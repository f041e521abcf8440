import { clamp } from 'react-native-reanimated';

import type { Mode } from '@/sstv/modes';

/** Returns the share of the picture that the audio contains up to `positionMs`. It stays 0 during the header. */
export function computePictureProgress(mode: Mode, positionMs: number): number {
  return clamp(1 - (mode.durationMs - positionMs) / (mode.lineCount * mode.lineMs), 0, 1);
}
