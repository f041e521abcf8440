import fc from 'fast-check';

import {
  addNoise,
  concatenateAudio,
  countSamples,
  createSilence,
  muteAudio,
  SAMPLE_RATE,
} from '../../../test/signals/audio';
import {
  decodeEvents,
  decodePictures,
  listKeptPictures,
  listStateEvents,
  startDecoding,
} from '../../../test/signals/decodeAudio';
import { measureCardError } from '../../../test/signals/testCard';
import { encodeTestCard, getLineStartS } from '../../../test/signals/transmissions';
import { MODES } from '../modes';
import { SPECTRUM_BIN_COUNT } from './SpectrumAnalyzer';
import { SstvDecoder } from './SstvDecoder';

describe('pictures', () => {
  it.each(MODES)('decodes $name from its header', (mode) => {
    const [picture] = decodePictures(encodeTestCard({ modeId: mode.id, lineCount: 20 / mode.rowsPerLine }));

    expect(picture).toMatchObject({ mode, visCode: mode.visCode, rowCount: 20, outcome: 'partial' });
    expect(measureCardError(picture, { endRow: 20 })).toBeLessThan(3);
  });

  it('completes a picture whose audio ends at the last pixel', () => {
    expect(decodePictures(encodeTestCard({ modeId: 'robot36' }))).toMatchObject([
      { outcome: 'complete', rowCount: 240 },
    ]);
  });

  it('listens again after a complete picture', () => {
    const { decoder, events } = startDecoding(
      concatenateAudio(encodeTestCard({ modeId: 'robot36' }), createSilence(0.5)),
    );

    expect(listStateEvents(events)).toEqual(['pictureStarted', 'pictureEnded']);
    expect(decoder.getStatus()).toEqual({ state: 'listening' });
  });

  it.each([
    [15, 'dropped'],
    [16, 'partial'],
  ])('ends a picture of %i rows as %s', (lineCount, outcome) => {
    const samples = concatenateAudio(encodeTestCard({ modeId: 'robot36', lineCount }), createSilence(2));

    expect(decodeEvents(addNoise(samples, 20)).at(-1)).toMatchObject({ type: 'pictureEnded', outcome });
  });

  it.each(['robot36', 'scottie1', 'pd120'])('draws a line of %s within 0.1 s of its end', (modeId) => {
    const samples = encodeTestCard({ modeId, lineCount: 6 });

    const { picture } = startDecoding(
      samples.subarray(0, countSamples(getLineStartS(modeId, 5) + 0.1)),
    ).decoder.getStatus();

    expect(picture.rowCount).toBe(5 * picture.mode.rowsPerLine);
  });
});

describe('readouts', () => {
  it.each([0, 10, 20])('measures an SNR of %i dB', (snrDb) => {
    const [picture] = decodePictures(addNoise(encodeTestCard({ modeId: 'robot36', lineCount: 40 }), snrDb));

    expect(Math.abs(picture.snrDb - snrDb)).toBeLessThan(1.5);
  });

  it('counts down to the nominal end', () => {
    const { decoder } = startDecoding(encodeTestCard({ modeId: 'robot36', lineCount: 20 }));

    expect(decoder.getStatus().remainingS).toBeCloseTo(33, 0);
  });

  it('shows a half-scale tone at its frequency and at -6 dBFS', () => {
    const tone = createSilence(0.5).map((_, index) => 0.5 * Math.sin((2 * Math.PI * 1500 * index) / SAMPLE_RATE));

    const levelsDb = startDecoding(tone).decoder.computeSpectrum();

    expect(levelsDb.indexOf(Math.max(...levelsDb))).toBe(SPECTRUM_BIN_COUNT / 3);
    expect(Math.max(...levelsDb)).toBeCloseTo(-6, 0);
  });
});

describe('input', () => {
  const picture20 = encodeTestCard({ modeId: 'robot36', lineCount: 20 });

  it.each([11025, 22050, 44100, 48000, 96000])('decodes at %i Hz', (sampleRate) => {
    const [picture] = decodePictures(encodeTestCard({ modeId: 'robot36', lineCount: 16, sampleRate }), { sampleRate });

    expect(measureCardError(picture, { endRow: 16 })).toBeLessThan(3);
  });

  it('gives the same events and pixels for any chunk sizes', () => {
    const samples = addNoise(muteAudio(encodeTestCard({ modeId: 'robot36', lineCount: 40, clockPpm: 300 }), 4, 1), 6);
    const summarizeEvents = (events) => ({
      types: events.map((event) => event.type),
      pictures: listKeptPictures(events).map((picture) => ({
        ...picture,
        pixels: Buffer.from(picture.pixels).toString('base64'),
      })),
    });
    const expected = summarizeEvents(decodeEvents(samples));

    const property = fc.property(fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1 }), (chunkSizes) => {
      const decoder = new SstvDecoder({ sampleRate: SAMPLE_RATE });
      const events = [];
      for (let start = 0, index = 0; start < samples.length; index++) {
        const end = start + chunkSizes[index % chunkSizes.length];
        events.push(...decoder.pushSamples(samples.subarray(start, end)));
        start = end;
      }
      expect(summarizeEvents([...events, ...decoder.flush()])).toEqual(expected);
    });
    fc.assert(property, { seed: 1, numRuns: 6, examples: [[[1]]] });
  });

  it.each([
    ['silence', () => 0],
    ['DC', () => 1],
    ['a full-scale square wave', (index) => (index % 8 < 4 ? 1 : -1)],
    ['NaN', () => NaN],
    ['Infinity', () => Infinity],
  ])('decodes a picture after %s', (_, getSample) => {
    const prefix = createSilence(2).map((__, index) => getSample(index));

    const pictures = decodePictures(concatenateAudio(prefix, picture20));

    expect(pictures).toMatchObject([{ visCode: 8, rowCount: 20 }]);
    expect(measureCardError(pictures[0], { endRow: 20 })).toBeLessThan(3);
  });

  it('accepts an empty chunk', () => {
    expect(decodeEvents(new Float32Array(0))).toEqual([]);
  });

  it.each([
    ['a level of -72 dBFS', (sample) => sample / 1000],
    ['DC of four times the signal', (sample) => sample / 2 + 0.5],
    ['a second harmonic 11 dB down', (sample) => sample + 2.25 * sample ** 2],
    ['clipping', (sample) => Math.max(-0.1, Math.min(0.1, sample))],
  ])('decodes audio with %s', (_, distortSample) => {
    const samples = encodeTestCard({ modeId: 'robot36', lineCount: 20, sampleRate: 48000 }).map(distortSample);

    const [picture] = decodePictures(samples, { sampleRate: 48000 });

    expect(measureCardError(picture, { endRow: 20 })).toBeLessThan(6);
  });
});
