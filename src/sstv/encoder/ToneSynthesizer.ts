/**
 * Turns tone runs into a phase-continuous sine wave.
 *
 * A pixel lasts as few as six samples, so rounding tone edges to whole samples would visibly jitter the picture.
 * Edges stay at their fractional times, and each sample takes the exact integral of frequency up to its own time.
 */
import type { ToneRun } from './toneSequence';

const RADIANS_PER_CYCLE = 2 * Math.PI;

export class ToneSynthesizer {
  private readonly runs: Iterator<ToneRun>;
  private currentRun: IteratorResult<ToneRun>;
  private toneIndex = 0;
  /** Phase in radians at the leading edge of the current tone. */
  private edgePhase = 0;
  /** Time of the next sample after that edge, in samples. */
  private sampleOffset = 0;

  /** `sampleRate` may be fractional. `amplitude` is the peak value in the units of the output array. */
  constructor(
    runs: Iterable<ToneRun>,
    private readonly sampleRate: number,
    private readonly amplitude = 1,
  ) {
    this.runs = runs[Symbol.iterator]();
    this.currentRun = this.runs.next();
  }

  /** Writes the next samples to `output` and returns their count, which is below its length only at the end. */
  read(output: Float32Array | Int16Array): number {
    let sampleCount = 0;
    while (!this.currentRun.done && sampleCount < output.length) {
      const run = this.currentRun.value;
      sampleCount = this.synthesizeRun(run, output, sampleCount);
      if (this.toneIndex === run.frequenciesHz.length) {
        this.toneIndex = 0;
        this.currentRun = this.runs.next();
      }
    }
    return sampleCount;
  }

  /** Writes from `startIndex` until `run` ends or `output` is full, and returns the end index. */
  private synthesizeRun(run: ToneRun, output: Float32Array | Int16Array, startIndex: number): number {
    const { sin } = Math;
    const { amplitude, sampleRate } = this;
    const { frequenciesHz } = run;
    const toneCount = frequenciesHz.length;
    const samplesPerTone = (run.durationMs * sampleRate) / 1000 / toneCount;
    const phaseStepPerHz = RADIANS_PER_CYCLE / sampleRate;
    const outputLength = output.length;
    let { toneIndex, edgePhase, sampleOffset } = this;
    let index = startIndex;

    for (; toneIndex < toneCount; toneIndex++) {
      const phaseStep = frequenciesHz[toneIndex] * phaseStepPerHz;
      for (; sampleOffset < samplesPerTone && index < outputLength; sampleOffset++) {
        output[index++] = amplitude * sin(edgePhase + phaseStep * sampleOffset);
      }
      if (sampleOffset < samplesPerTone) break;
      sampleOffset -= samplesPerTone;
      edgePhase += phaseStep * samplesPerTone;
    }

    this.toneIndex = toneIndex;
    this.edgePhase = edgePhase;
    this.sampleOffset = sampleOffset;
    return index;
  }
}
