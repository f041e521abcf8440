import type { ReceiverState } from './receiverState';

/** A quiet signal above this SNR already gives a clean picture, so the user is left alone. */
const CLEAN_SNR_DB = 20;

export type Hint = 'unsaved' | 'stopped' | 'deleted' | 'silent' | 'signalLost' | 'tooLoud' | 'tooQuiet';

/** Returns the most urgent hint for the canvas. */
export function selectHint(state: ReceiverState): Hint | null {
  const { phase, stopReason, mode, levelRating, readouts, result } = state;
  if (state.hasUnsavedPicture && !result?.hasSaveFailed) return 'unsaved';
  if (stopReason && mode) return 'stopped';
  if (result || state.hasUnknownVis) return null;
  if (state.isSessionDeleted) return 'deleted';
  if (levelRating === 'silent') return 'silent';
  if (phase === 'signalLost') return 'signalLost';
  if (levelRating === 'tooLoud') return 'tooLoud';
  const isNoisy = phase === 'receiving' && readouts.snrDb !== null && readouts.snrDb < CLEAN_SNR_DB;
  return levelRating === 'quiet' && isNoisy ? 'tooQuiet' : null;
}
