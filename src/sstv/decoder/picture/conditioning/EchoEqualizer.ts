/**
 * Removes room echo without knowing the picture. Echo makes the envelope vary, so a filter that restores a constant
 * amplitude also undoes the echo. The filter always adapts, but its output is used only while it clearly helps.
 */
import {
  copySignal,
  createComplexSignal,
  createSignalView,
  shiftInBlock,
  type ComplexSignal,
} from '../../../dsp/complexSignal';
import { computeMean } from '../../../dsp/listMath';
import { CLEAN_VARIANCE, measureEnvelope, type Envelope } from '../envelope';
import { BLOCK_SIZE } from './block';
import { ConstantModulusFilter, ECHO_TAP_COUNT, HISTORY_SIZE, PRECURSOR_TAP_COUNT } from './ConstantModulusFilter';
import { measureEnvelopeExcess } from './measureEnvelopeExcess';

/** In samples. */
export const EQUALIZER_DELAY = PRECURSOR_TAP_COUNT;

/** The benefit is the envelope variance of the input over that of the output. */
const ENABLE_BENEFIT_DB = 1;
const DISABLE_BENEFIT_DB = 0.3;
/** Per block. Harm counts sooner, because taps for the wrong echo spoil every row that they touch. */
const BENEFIT_SMOOTHING = 0.25;
const HARM_SMOOTHING = 0.7;
const LEAKAGE = 0.003;
/** Clears the taps quickly once they do harm, as after the phone has moved. */
const HARMFUL_LEAKAGE = 0.2;

export class EchoEqualizer {
  /** The typical relative envelope variance of the latest output. */
  envelopeVariance = CLEAN_VARIANCE;
  isEnabled = false;
  private readonly filter = new ConstantModulusFilter();
  private readonly history = createComplexSignal(HISTORY_SIZE);
  private benefitDb = 0;

  processBlock(block: ComplexSignal): void {
    shiftInBlock(block, this.history);
    copySignal(createSignalView(this.history, ECHO_TAP_COUNT, BLOCK_SIZE), block);
    // The output comes from taps that have not seen this block, so they cannot have fitted its noise.
    const output = this.filter.filterHistory(this.history);
    const envelope = measureEnvelope(output);
    const outputVariance = computeTypicalVariance(envelope);
    const inputVariance = computeTypicalVariance(measureEnvelope(block));

    // Noise that is mostly in the envelope is not echo. The filter would move it into the phase, where the picture is.
    const benefit = inputVariance / outputVariance / Math.max(1, measureEnvelopeExcess(block)) ** 2;
    this.benefitDb += (benefit < 1 ? HARM_SMOOTHING : BENEFIT_SMOOTHING) * (10 * Math.log10(benefit) - this.benefitDb);
    const wasEnabled = this.isEnabled;
    this.isEnabled = this.benefitDb > (wasEnabled ? DISABLE_BENEFIT_DB : ENABLE_BENEFIT_DB);
    if (this.isEnabled !== wasEnabled) crossFade(block, output, this.isEnabled);
    else if (this.isEnabled) copySignal(output, block);
    this.envelopeVariance = this.isEnabled ? outputVariance : inputVariance;
    this.filter.adaptTaps(envelope, this.benefitDb < 0 ? HARMFUL_LEAKAGE : LEAKAGE);
  }
}

/** Averages deviations, so that neither a static crash nor a long steady tone, which shows no echo, decides alone. */
function computeTypicalVariance({ relativeVariances }: Envelope): number {
  return computeMean(relativeVariances.map(Math.sqrt)) ** 2;
}

/** Blends `other` into `block`, with a weight that rises from 0 to 1 or falls from 1 to 0. */
function crossFade(block: ComplexSignal, other: ComplexSignal, isRising: boolean): void {
  for (let index = 0; index < BLOCK_SIZE; index++) {
    const weight = isRising ? index / BLOCK_SIZE : 1 - index / BLOCK_SIZE;
    block.real[index] += weight * (other.real[index] - block.real[index]);
    block.imag[index] += weight * (other.imag[index] - block.imag[index]);
  }
}
