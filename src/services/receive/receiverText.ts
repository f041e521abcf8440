/** The receiver's states in the user's words, shared by the screen, the progress bar and the screen reader. */
import { APP_NAME } from '@/constants/app';
import { STORAGE_ERROR_TITLE } from '@/text/messages';

import type { ReceiverPhase, ReceiverState, StopReason } from './receiverState';

export const UNKNOWN_VIS_TITLE = 'Unknown VIS';

export const PHASE_TITLES: Record<ReceiverPhase, string> = {
  idle: 'Idle',
  starting: 'Idle',
  listening: 'Listening',
  receiving: 'Receiving',
  signalLost: 'Signal lost',
};

/** `summary` fits the status row and a hint; `title` and `description` fill the empty canvas. */
export const STOP_REASON_TEXTS: Record<StopReason, { summary: string; title: string; description: string }> = {
  permissionDenied: {
    summary: 'Microphone not allowed',
    title: 'Microphone access is off',
    description: `${APP_NAME} needs the microphone to hear pictures. It is used only for receiving, and nothing leaves this phone.`,
  },
  startFailed: {
    summary: 'Microphone unavailable',
    title: 'The microphone didn’t start',
    description: 'A call or another app may be using it. Close that, then tap Start.',
  },
  microphoneLost: {
    summary: 'Microphone interrupted',
    title: 'Receiving stopped',
    description: 'A call, another app or a cable change took the microphone. Tap Start to listen again.',
  },
  background: {
    summary: 'App left the screen',
    title: 'Receiving stopped',
    description: `${APP_NAME} listens only while it is on screen. Tap Start to listen again.`,
  },
  playback: {
    summary: 'Audio was played',
    title: 'Receiving stopped',
    description: 'The phone can’t listen while it plays audio. Tap Start to listen again.',
  },
};

export const NOTICE_TEXTS = {
  decodingFailed: { title: 'Decoding was interrupted', description: 'A picture may have been cut short.' },
  audioLost: { title: STORAGE_ERROR_TITLE, description: 'This picture is kept without its audio.' },
  saveFailed: { title: STORAGE_ERROR_TITLE, description: 'Free up some space, then tap Retry.' },
  discardFailed: { title: 'Couldn’t discard the picture', description: 'You can delete it from History.' },
  autoSaveDenied: { title: 'Not saved to Photos', description: `Allow ${APP_NAME} to add photos.` },
  autoSaveFailed: { title: 'Not saved to Photos', description: 'The picture is still in History.' },
};

export function getResultTitle(isComplete: boolean): string {
  return isComplete ? 'Complete' : 'Partial';
}

/** Returns what a screen reader says on entering `state`. It changes with the decoder's state, and not with each row. */
export function getAnnouncement(state: ReceiverState): string | null {
  const { phase, stopReason, mode, result, hasUnknownVis, suggestedMode } = state;
  // Speech at the start of a playback would be transmitted over its header.
  if (stopReason === 'playback') return null;
  if (stopReason) return `${STOP_REASON_TEXTS[stopReason].title}. ${STOP_REASON_TEXTS[stopReason].description}`;
  if (result) return `${getResultTitle(result.isComplete)}. ${result.rowCount} of ${result.mode.height} lines`;
  if (suggestedMode) return `${UNKNOWN_VIS_TITLE}. The line timing matches ${suggestedMode.name}`;
  if (hasUnknownVis) return UNKNOWN_VIS_TITLE;
  if (phase === 'receiving') return mode && `${PHASE_TITLES.receiving} ${mode.name}`;
  return phase === 'starting' ? null : PHASE_TITLES[phase];
}
