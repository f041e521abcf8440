import type { PcmSource } from '@/services/device/PcmSource';

import { FakeRadioPcmSource, type ReceiveScenario } from './FakeRadioPcmSource';
import type { SampleTransmission } from './sampleTransmission';

const FIRST_DELAY_S = 2;
/** Leaves time to use the result sheet before the next picture closes it. */
const NEXT_DELAY_S = 15;

const ROBOT_36: SampleTransmission = {
  modeId: 'robot36',
  photoName: 'cat',
  delayS: FIRST_DELAY_S,
  snrDb: 28,
  offsetHz: 10,
  clockErrorPpm: 21,
};

const OTHER_MODES: SampleTransmission[] = [
  { modeId: 'pd120', photoName: 'portrait', delayS: NEXT_DELAY_S, snrDb: 28, offsetHz: 12, clockErrorPpm: -38 },
  { modeId: 'scottie2', photoName: 'coffee', delayS: NEXT_DELAY_S, snrDb: 26, offsetHz: -25, clockErrorPpm: 14 },
  { modeId: 'martin2', photoName: 'cat', delayS: NEXT_DELAY_S, snrDb: 16, offsetHz: 60, clockErrorPpm: 120 },
  { modeId: 'robot72', photoName: 'portrait', delayS: NEXT_DELAY_S, snrDb: 12, offsetHz: -80, clockErrorPpm: -65 },
];

/** The sample transmissions, with `changes` applied to the first. */
function createScenario(changes: Partial<SampleTransmission> = {}): ReceiveScenario {
  return { transmissions: [{ ...ROBOT_36, ...changes }, ...OTHER_MODES] };
}

export const RECEIVE_SCENARIOS: Record<string, ReceiveScenario> = {
  'fast-forward': { transmissions: [ROBOT_36, { ...ROBOT_36, photoName: 'coffee', delayS: 600 }], speed: 5 },
  'no-signal': createScenario({ delayS: Infinity }),
  'pd-120': createScenario({ ...OTHER_MODES[0], delayS: FIRST_DELAY_S }),
  fade: createScenario({ photoName: 'coffee', fade: { startS: 20, endS: 29 } }),
  'missed-header': createScenario({ delayS: 0, fade: { startS: 0, endS: 4 } }),
  'unknown-vis': createScenario({ hasParityError: true }),
  'too-loud': createScenario({ amplitude: 0.95 }),
  'weak-signal': createScenario({ amplitude: 0.003, snrDb: 6 }),
  'silent-microphone': createScenario({ amplitude: 0, delayS: Infinity }),
  'phone-call': { ...createScenario(), interruptionS: 15 },
  'microphone-denied': { ...createScenario(), isPermissionDenied: true },
  'microphone-busy': { ...createScenario(), isMicrophoneBusy: true },
};

/** A name that belongs to no receive scenario selects the unchanged sample transmissions. */
export function createSamplePcmSource(scenarioName: string | null): PcmSource {
  return new FakeRadioPcmSource(RECEIVE_SCENARIOS[scenarioName ?? ''] ?? createScenario());
}
