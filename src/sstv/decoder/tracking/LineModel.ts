/** The fitted position and tuning of every line of a transmission. */
import { clamp, computeMedian } from '../../dsp/listMath';
import { VIS_BIT_MS, VIS_FRAME_BIT_COUNT, VIS_LEADER_MS } from '../../tones';
import { BASEBAND_RATE, SAMPLES_PER_MS } from '../baseband';
import { countNoiseSamples } from '../ToneMeter';
import { MIN_PEAK_RATIO, type Pulse } from './measurePulse';
import { findNearestBeat } from './syncEdge';
import { PULSE_SCORE } from './syncProfile';
import { getInteriorLength, type SyncGeometry, type SyncTrain } from './syncTrain';
import { TrendFit, type TrendOptions } from './TrendFit';

/** In baseband samples. */
const TIMING_OPTIONS: TrendOptions = {
  slopeUncertainty: 0.3 * SAMPLES_PER_MS,
  slopeSignificance: 1.5,
  minStep: 1.2 * SAMPLES_PER_MS,
  minWander: 0.05 * SAMPLES_PER_MS,
};

/** In Hz. Most signals do not drift, and echo makes a pulse's apparent frequency depend on the picture. */
const TUNING_OPTIONS: TrendOptions = {
  slopeUncertainty: 2,
  slopeSignificance: 4,
  minStep: 35,
  minWander: 6,
};

/** From the middle of the leader, where the header's tuning is measured, to the first line. */
const LEADER_DISTANCE = (VIS_LEADER_MS / 2 + VIS_FRAME_BIT_COUNT * VIS_BIT_MS) * SAMPLES_PER_MS;
const MIN_EDGE_DEVIATION = 0.01 * SAMPLES_PER_MS;
const MIN_TUNING_DEVIATION_HZ = 1;
/** Echo as strong as a pulse biases its frequency by about this many cycles per pulse, alike on neighbouring lines. */
const ECHO_BIAS_CYCLES = 0.2;
/** The frequency jitter, in cycles per pulse, of a pulse whose energy equals the noise density. */
const NOISE_JITTER_CYCLES = 0.42;
/** Enough to keep PD's narrow pulses in their filter until a drift is significant, and little enough in echo. */
const MAX_TENTATIVE_OFFSET_HZ = 30;

export class LineModel {
  readonly timing = new TrendFit(TIMING_OPTIONS);
  private readonly tuning = new TrendFit(TUNING_OPTIONS);
  readonly geometry: SyncGeometry;
  /** The error of the pulses' frequency. Echo biases a short pulse, but not the header's long tones. */
  private tuningBiasHz = 0;

  /** `headerOffsetHz` is the tuning offset that the transmission's header had, if it had one. */
  constructor(
    train: SyncTrain,
    private readonly headerOffsetHz: number | null,
  ) {
    this.geometry = train.geometry;
    this.reset(train);
  }

  get period(): number {
    return this.geometry.period + this.timing.slope;
  }

  reset({ edgeIndex, period, offsetHz }: SyncTrain): void {
    this.timing.reset(edgeIndex, period - this.geometry.period);
    this.tuning.reset(offsetHz, 0);
    this.tuningBiasHz = 0;
  }

  getEdgeIndex(lineIndex: number): number {
    return this.timing.getValue(lineIndex) + lineIndex * this.geometry.period;
  }

  /** Returns the edge as if the transmitter's clock were exact. Timing steps still apply. */
  getNominalEdgeIndex(lineIndex: number): number {
    return this.timing.getIntercept(lineIndex) + lineIndex * this.geometry.period;
  }

  getOffsetHz(lineIndex: number): number {
    return this.tuning.getValue(lineIndex) - this.tuningBiasHz;
  }

  /** Returns the tuning at which to measure a line's pulse. It follows a drift before `getOffsetHz` does. */
  getPulseOffsetHz(lineIndex: number): number {
    const offsetHz = this.getOffsetHz(lineIndex);
    const tentativeErrorHz = this.tuning.getTentativeValue(lineIndex) - offsetHz;
    return offsetHz + clamp(tentativeErrorHz, -MAX_TENTATIVE_OFFSET_HZ, MAX_TENTATIVE_OFFSET_HZ);
  }

  /** Returns the evenly spaced train that agrees with the model at `lineIndex`. */
  getTrain(lineIndex: number): SyncTrain {
    const { geometry, period } = this;
    const edgeIndex = this.getEdgeIndex(lineIndex) - lineIndex * period;
    return { geometry, edgeIndex, period, offsetHz: this.getOffsetHz(lineIndex) };
  }

  shiftTiming(firstLine: number, shift: number): void {
    this.timing.addStep(firstLine, this.timing.getValue(firstLine) + shift);
  }

  setOffsetHz(firstLine: number, offsetHz: number): void {
    this.tuning.addStep(firstLine, offsetHz + this.tuningBiasHz);
  }

  fit(pulses: readonly Pulse[], hasSignal: boolean[]): void {
    const ratios = pulses.map((pulse, line) => (hasSignal[line] && pulse.score > PULSE_SCORE ? pulse.toneRatio : 0));
    const typicalRatio = computeMedian(ratios.filter((ratio) => ratio > 0));
    if (typicalRatio === 0) return;
    const weights = ratios.map((ratio) => Math.min(1, ratio / typicalRatio) ** 2);
    const { period, edgeOffset } = this.geometry;
    // A weak pulse gives its edge only to within a beat. Choosing the beat afresh keeps early errors out of the fit.
    const edgeIndices = pulses.map(({ edgeIndex, toneRatio }, line) =>
      toneRatio < MIN_PEAK_RATIO ? findNearestBeat(edgeIndex, this.getEdgeIndex(line)) : edgeIndex,
    );
    this.timing.update(
      edgeIndices.map((edgeIndex, line) => edgeIndex - line * period),
      weights,
      MIN_EDGE_DEVIATION,
    );

    this.tuning.update(
      pulses.map((pulse) => pulse.offsetHz),
      weights,
      Math.max(MIN_TUNING_DEVIATION_HZ, this.estimateEchoBiasHz(typicalRatio)),
    );
    if (this.headerOffsetHz === null) return;
    const driftSinceLeaderHz = (this.tuning.slope * (LEADER_DISTANCE + edgeOffset)) / period;
    this.tuningBiasHz = this.tuning.getValue(0) - driftSinceLeaderHz - this.headerOffsetHz;
  }

  /** Noise and echo both lower the tone ratio. The part that does not show as jitter is taken to be echo. */
  private estimateEchoBiasHz(toneRatio: number): number {
    const length = getInteriorLength(this.geometry);
    const resolutionHz = BASEBAND_RATE / length;
    const noisePower = countNoiseSamples(length) * (this.tuning.jitter / (NOISE_JITTER_CYCLES * resolutionHz)) ** 2;
    const echoPower = Math.max(0, 1 / toneRatio - 1 - noisePower);
    return ECHO_BIAS_CYCLES * Math.sqrt(echoPower) * resolutionHz;
  }
}
