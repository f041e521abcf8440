import { getMode } from '@/sstv/modes';

import { INITIAL_RECEIVER_STATE } from './receiverState';
import { selectHint } from './selectHint';

const mode = getMode('robot36');
const receiving = { phase: 'receiving', mode, levelRating: 'good' };

it.each([
  ['a good signal', receiving, null],
  ['a quiet room while listening', { phase: 'listening', levelRating: 'quiet' }, null],
  ['a quiet but clean signal', { ...receiving, levelRating: 'quiet', readouts: { snrDb: 30 } }, null],
  ['a quiet and noisy signal', { ...receiving, levelRating: 'quiet', readouts: { snrDb: 8 } }, 'tooQuiet'],
  ['a loud radio before any picture', { phase: 'listening', levelRating: 'tooLoud' }, 'tooLoud'],
  ['loud noise during a fade', { phase: 'signalLost', mode, levelRating: 'tooLoud' }, 'signalLost'],
  ['exact zeros during a fade', { phase: 'signalLost', mode, levelRating: 'silent' }, 'silent'],
  ['a squelched radio under the result sheet', { phase: 'listening', mode, levelRating: 'silent', result: {} }, null],
  ['an interruption with a picture on the canvas', { stopReason: 'background', mode, result: {} }, 'stopped'],
  ['an interruption that the empty canvas explains', { stopReason: 'background' }, null],
  [
    'a failed write during a loud picture',
    { ...receiving, levelRating: 'tooLoud', hasUnsavedPicture: true },
    'unsaved',
  ],
  ['a failed write that the result sheet shows', { hasUnsavedPicture: true, result: { hasSaveFailed: true } }, null],
])('selects the hint for %s', (_name, changes, expectedHint) => {
  expect(selectHint({ ...INITIAL_RECEIVER_STATE, ...changes })).toBe(expectedHint);
});
