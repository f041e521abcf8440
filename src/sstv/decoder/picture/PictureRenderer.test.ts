import fc from 'fast-check';

import { addNoise, concatenateAudio, createSilence } from '../../../../test/signals/audio';
import { convertToBaseband } from '../../../../test/signals/baseband';
import { createLineEstimate, createRenderer } from '../../../../test/signals/renderLines';
import { measureCardError } from '../../../../test/signals/testCard';
import { encodeTestCard, getLineStartS } from '../../../../test/signals/transmissions';
import { ComplexRingBuffer } from '../../dsp/ComplexRingBuffer';
import { getMode } from '../../modes';
import { BASEBAND_RATE, STEP_SAMPLE_COUNT } from '../baseband';
import { PictureRenderer } from './PictureRenderer';

const mode = getMode('robot36');
const OPTIONS = { modeId: 'robot36', lineCount: 32 };
const AUDIO = concatenateAudio(encodeTestCard(OPTIONS), createSilence(1));
/** In levels. It comes from Robot 36's narrow chroma band and from rounding YCbCr to 8 bits. */
const MAX_CLEAN_ERROR = 1.75;

const measureError = ({ pixels }, rows) => measureCardError({ mode, pixels }, rows);
const getPixel = ({ pixels }, row, column) =>
  Array.from(pixels.subarray(4 * (row * mode.width + column)).subarray(0, 4));

function renderUntilIdle(renderer) {
  let stepCount = 0;
  for (; renderer.hasPendingLines && stepCount < 1000; stepCount++) renderer.renderPending();
  return stepCount;
}

/** Feeds `samples` step by step, and sets each line as soon as it has ended. */
function streamLines(samples, { modeId, lineCount }, onStep = () => {}) {
  const { real, imag } = convertToBaseband(samples);
  const baseband = new ComplexRingBuffer(real.length);
  const renderer = new PictureRenderer(getMode(modeId), baseband);
  let lineIndex = 0;
  while (baseband.endIndex < real.length) {
    baseband.append(real.subarray(baseband.endIndex), imag.subarray(baseband.endIndex), STEP_SAMPLE_COUNT);
    if (lineIndex < lineCount && getLineStartS(modeId, lineIndex + 1) * BASEBAND_RATE <= baseband.endIndex) {
      renderer.setLine(lineIndex, createLineEstimate(modeId, lineIndex++));
    }
    renderer.renderPending();
    onStep(renderer, lineIndex);
  }
  return renderer;
}

describe('while lines arrive', () => {
  it.each(['robot36', 'martin2', 'pd180'])('shows each line of %s in the step that sets it', (modeId) => {
    const options = { modeId, lineCount: 10 };
    const missingRowCounts = new Set();

    streamLines(encodeTestCard(options), options, (renderer, lineCount) => {
      missingRowCounts.add(lineCount * getMode(modeId).rowsPerLine - renderer.rowCount);
    });

    expect([...missingRowCounts]).toEqual([0]);
  });

  it('previews the latest rows in the right colours', () => {
    const options = { modeId: 'robot36', lineCount: 21 };

    const renderer = streamLines(encodeTestCard(options), options);

    expect(measureError(renderer, { startRow: 18, endRow: 21 })).toBeLessThan(3);
  });

  it('has refined the rows that are 16 above the latest', () => {
    const renderer = streamLines(addNoise(encodeTestCard(OPTIONS), 10), OPTIONS);

    expect(measureError(renderer, { startRow: 28, endRow: 32 })).toBeGreaterThan(15);
    expect(measureError(renderer, { endRow: 16 })).toBeLessThan(8);
  });

  it('refines the last rows when no further line comes', () => {
    const renderer = streamLines(addNoise(AUDIO, 10), OPTIONS);

    expect(renderer.hasPendingLines).toBe(false);
    expect(measureError(renderer, { startRow: 28, endRow: 32 })).toBeLessThan(10);
  });

  it('gives the same pixels as drawing all lines at the end', () => {
    const samples = addNoise(AUDIO, 10);
    const expected = createRenderer(samples, OPTIONS);
    expected.finish();

    expect(Buffer.compare(streamLines(samples, OPTIONS).pixels, expected.pixels)).toBe(0);
  });
});

describe('after many lines are set at once', () => {
  it('spreads the work over several steps, faster than the lines were sent', () => {
    const stepCount = renderUntilIdle(createRenderer(AUDIO, OPTIONS));

    expect(stepCount).toBeGreaterThan(10);
    expect(stepCount).toBeLessThan(32);
  });

  it('reports no change once it is idle', () => {
    const renderer = createRenderer(AUDIO, OPTIONS);
    renderUntilIdle(renderer);

    expect(renderer.renderPending()).toBe(false);
  });
});

describe('when the tracker revises lines', () => {
  function setLines(renderer, startLine, endLine, getOverrides = () => ({})) {
    for (let lineIndex = startLine; lineIndex < endLine; lineIndex++) {
      const estimate = createLineEstimate('robot36', lineIndex);
      renderer.setLine(lineIndex, { ...estimate, ...getOverrides(estimate) });
    }
  }

  function reviseLines(renderer, startLine, endLine, getOverrides) {
    setLines(renderer, startLine, endLine, getOverrides);
    renderUntilIdle(renderer);
  }

  it.each([
    ['timing', ({ startIndex }) => ({ startIndex: startIndex + 40 })],
    ['tuning', () => ({ offsetHz: 100 })],
    ['loss of signal', () => ({ hasSignal: false })],
  ])('redraws lines whose %s was wrong', (_, getWrongFields) => {
    const renderer = createRenderer(AUDIO, OPTIONS);
    reviseLines(renderer, 8, 20, getWrongFields);
    const wrongError = measureError(renderer, { endRow: 32 });

    reviseLines(renderer, 8, 20);

    expect(wrongError).toBeGreaterThan(8);
    expect(measureError(renderer, { endRow: 32 })).toBeLessThan(MAX_CLEAN_ERROR);
  });

  it('interpolates a few lost lines', () => {
    const renderer = createRenderer(AUDIO, OPTIONS);

    reviseLines(renderer, 11, 14, () => ({ hasSignal: false }));

    expect(measureError(renderer, { startRow: 10, endRow: 15 })).toBeLessThan(2);
  });

  it('turns withdrawn lines black', () => {
    const renderer = createRenderer(AUDIO, OPTIONS);
    renderUntilIdle(renderer);

    renderer.truncate(21);
    renderer.finish();

    expect(renderer.rowCount).toBe(21);
    expect(getPixel(renderer, 21, 100)).toEqual([0, 0, 0, 255]);
    expect(measureError(renderer, { startRow: 20, endRow: 21 })).toBeLessThan(2);
  });

  it('draws withdrawn lines again', () => {
    const renderer = createRenderer(AUDIO, OPTIONS);
    renderUntilIdle(renderer);
    renderer.truncate(21);

    reviseLines(renderer, 21, 32);

    expect(measureError(renderer, { endRow: 32 })).toBeLessThan(MAX_CLEAN_ERROR);
  });

  it('finishes when every line was withdrawn', () => {
    const renderer = createRenderer(AUDIO, OPTIONS);
    renderer.renderPending();

    renderer.truncate(0);
    renderer.finish();

    expect(renderer.rowCount).toBe(0);
  });

  it('ends with the right picture whenever the revisions interrupt its work', () => {
    const revision = fc.record({
      lineIndex: fc.nat(31),
      isWithdrawn: fc.boolean(),
      hasSignal: fc.boolean(),
      stepCount: fc.nat(6),
    });
    const property = fc.property(fc.array(revision, { minLength: 4 }), (revisions) => {
      const renderer = createRenderer(AUDIO, OPTIONS);

      for (const { lineIndex, isWithdrawn, hasSignal, stepCount } of revisions) {
        renderer.setLine(lineIndex, createLineEstimate('robot36', lineIndex, { offsetHz: 200, hasSignal }));
        if (isWithdrawn) renderer.truncate(lineIndex);
        for (let step = 0; step < stepCount; step++) renderer.renderPending();
        setLines(renderer, lineIndex, isWithdrawn ? 32 : lineIndex + 1);
      }
      renderUntilIdle(renderer);

      expect(measureError(renderer, { endRow: 32 })).toBeLessThan(MAX_CLEAN_ERROR);
    });

    fc.assert(property, { seed: 1, numRuns: 8 });
  });

  it('rejects a line that leaves a hole', () => {
    const renderer = createRenderer(AUDIO, OPTIONS);

    expect(() => renderer.setLine(33, createLineEstimate('robot36', 33))).toThrow(RangeError);
  });
});
