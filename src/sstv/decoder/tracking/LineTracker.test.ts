import {
  addNoise,
  concatenateAudio,
  createSilence,
  muteAudio,
  SAMPLE_RATE,
  spliceAudio,
} from '../../../../test/signals/audio';
import {
  decodeEvents,
  decodePictures,
  listKeptPictures,
  listStateEvents,
  startDecoding,
} from '../../../../test/signals/decodeAudio';
import { createLookalike } from '../../../../test/signals/lookalikes';
import { measureCardError } from '../../../../test/signals/testCard';
import { encodeTestCard, getLineStartS } from '../../../../test/signals/transmissions';

describe('slant', () => {
  it.each([-1060, -200, 480, 3450])('measures a clock error of %i ppm within 20 ppm', (clockPpm) => {
    const [picture] = decodePictures(addNoise(encodeTestCard({ modeId: 'robot36', lineCount: 60, clockPpm }), 12));

    expect(Math.abs(picture.slantPpm - clockPpm)).toBeLessThan(20);
  });

  it('measures a large clock error on a weak signal', () => {
    const [picture] = decodePictures(addNoise(encodeTestCard({ modeId: 'pd90', lineCount: 40, clockPpm: 3450 }), -3));

    expect(Math.abs(picture.slantPpm - 3450)).toBeLessThan(20);
  });

  it('straightens the picture', () => {
    const [picture] = decodePictures(encodeTestCard({ modeId: 'martin2', lineCount: 40, clockPpm: 480 }));

    expect(measureCardError(picture, { endRow: 40 })).toBeLessThan(2);
  });

  it('stays in the picture, unmeasured, when correction is disabled', () => {
    const samples = encodeTestCard({ modeId: 'martin2', lineCount: 40, clockPpm: 480 });

    const [picture] = decodePictures(samples, { isSlantCorrectionEnabled: false });

    expect(picture.slantPpm).toBeNull();
    expect(measureCardError(picture, { startRow: 30, endRow: 40 })).toBeGreaterThan(15);
  });
});

describe('tuning', () => {
  it.each(['robot36', 'martin2', 'pd90'])('follows a drift in %s', (modeId) => {
    const [picture] = decodePictures(addNoise(encodeTestCard({ modeId, lineCount: 80, driftHz: 100 }), 18));

    expect(Math.abs(picture.offsetHz - 100)).toBeLessThan(5);
  });

  it('follows a receiver that is retuned during the picture', () => {
    const samples = concatenateAudio(
      encodeTestCard({ modeId: 'robot36', lineCount: 30, offsetHz: -120 }),
      encodeTestCard({ modeId: 'robot36', firstLine: 30, lineCount: 40 }),
    );

    const [picture] = decodePictures(samples);

    expect(measureCardError(picture, { endRow: 70 })).toBeLessThan(5);
  });
});

describe('timing steps', () => {
  const signal = encodeTestCard({ modeId: 'robot36', lineCount: 40 });
  const stepStartS = getLineStartS('robot36', 20.2);

  it.each([2, 21, 90, 150])('realigns after %i ms of dropped audio', (stepMs) => {
    const [picture] = decodePictures(spliceAudio(signal, stepStartS, stepMs / 1000));

    expect(measureCardError(picture, { startRow: 24, endRow: 40 })).toBeLessThan(4);
  });

  it('interpolates the line that the step garbles', () => {
    const [picture] = decodePictures(spliceAudio(signal, stepStartS, 0.04));

    expect(measureCardError(picture, { startRow: 20, endRow: 22 })).toBeLessThan(5);
  });

  it.each([2, 21, 90])('realigns after %i ms of inserted audio', (stepMs) => {
    const [picture] = decodePictures(spliceAudio(signal, stepStartS, 0, createSilence(stepMs / 1000)));

    expect(measureCardError(picture, { startRow: 24, endRow: 40 })).toBeLessThan(4);
  });
});

describe('fades', () => {
  const signal = encodeTestCard({ modeId: 'robot36', lineCount: 70, clockPpm: 200 });

  it('holds lock at -3 dB SNR', () => {
    expect(listStateEvents(decodeEvents(addNoise(signal, -3)))).toEqual(['pictureStarted', 'pictureEnded']);
  });

  it.each([
    [2, 'receiving'],
    [3, 'signalLost'],
  ])('after %i periods without sync has the state %s', (periodCount, state) => {
    const samples = concatenateAudio(signal, createSilence(0.15 * periodCount + 0.07));

    expect(startDecoding(samples).decoder.getStatus().state).toBe(state);
  });

  it.each([
    ['silence', createSilence(3)],
    ['noise louder than the signal', addNoise(createSilence(3), -6)],
    ['speech', createLookalike('speech', 3)],
  ])('resumes at the correct row after %s', (_, gap) => {
    const events = decodeEvents(spliceAudio(signal, 4, 3, gap));

    expect(listStateEvents(events)).toEqual(['pictureStarted', 'signalLost', 'signalResumed', 'pictureEnded']);
    expect(measureCardError(listKeptPictures(events)[0], { startRow: 48, endRow: 70 })).toBeLessThan(4);
  });

  it('resumes after a fade of 30 s that began before row 16', () => {
    const samples = muteAudio(encodeTestCard({ modeId: 'robot36', clockPpm: 400 }), 1.5, 30);

    expect(decodePictures(addNoise(samples, 15))).toMatchObject([
      { outcome: 'complete', endS: expect.closeTo(samples.length / SAMPLE_RATE, 3) },
    ]);
  });

  it('ends a lost picture at its nominal end, without the rows of noise', () => {
    const { events } = startDecoding(addNoise(concatenateAudio(signal, createSilence(26)), 15));

    expect(listKeptPictures(events)).toMatchObject([{ outcome: 'partial', rowCount: 70 }]);
  });
});
