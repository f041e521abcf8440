import type { ModeId } from '@/sstv/modes';

import type { Overlay, Placement } from '../imaging/framing';
import type { LoadedPhoto, Transmission } from './Transmission';

/** What the user edits. */
export interface Draft {
  photo: LoadedPhoto | null;
  placement: Placement;
  overlay: Overlay;
  modeId: ModeId;
}

/** What Generate makes of the draft. */
interface Output {
  transmission: Transmission | null;
  /** The share of the audio that is written, or null while none is being generated. */
  generationProgress: number | null;
  /** Set at the first Play or Export. */
  sessionId: string | null;
}

export interface TransmitState extends Draft, Output {
  isLoadingPhoto: boolean;
}

export const EMPTY_OUTPUT: Output = { transmission: null, generationProgress: null, sessionId: null };

export type TransmitFailure = 'unreadablePhoto' | 'unreadableSession' | 'renderFailed' | 'storageFull';
