import { addNoise, concatenateAudio, createSilence } from '../../../../test/signals/audio';
import { decodeEvents, decodePictures, startDecoding } from '../../../../test/signals/decodeAudio';
import { createLookalike, LOOKALIKE_KINDS } from '../../../../test/signals/lookalikes';
import { measureCardError } from '../../../../test/signals/testCard';
import { encodeTestCard, getLineStartS } from '../../../../test/signals/transmissions';
import { createTone } from '../../encoder/toneSequence';
import { MODES } from '../../modes';

describe('without a header', () => {
  it.each(MODES)('names $name within 16 lines at 3 dB SNR', (mode) => {
    const samples = addNoise(encodeTestCard({ modeId: mode.id, firstLine: 40, lineCount: 16, offsetHz: -80 }), 3);

    expect(startDecoding(samples).events[0]).toMatchObject({
      type: 'pictureStarted',
      picture: { mode, visCode: null },
    });
  });

  it('recovers the rows heard before the lock', () => {
    const lines = encodeTestCard({ modeId: 'martin2', firstLine: 100, lineCount: 20 });

    const [picture] = decodePictures(addNoise(concatenateAudio(createSilence(3), lines), 25));

    expect(picture).toMatchObject({ rowCount: 20, startS: expect.closeTo(3, 3) });
    expect(measureCardError(picture, { endRow: 20, rowOffset: 100 })).toBeLessThan(4);
  });

  it.each([99, 100])('gives Robot 36 its colours from line %i', (firstLine) => {
    const [picture] = decodePictures(encodeTestCard({ modeId: 'robot36', firstLine, lineCount: 21 }));

    expect(measureCardError(picture, { endRow: 20, rowOffset: 100 })).toBeLessThan(3);
  });

  it('does not take Robot 72 with 1200 Hz separators for Robot 36', () => {
    const editTone = (run) => (run.durationMs === 4.5 ? createTone(1200, 4.5) : run);

    const pictures = decodePictures(encodeTestCard({ modeId: 'robot72', firstLine: 10, lineCount: 18, editTone }));

    expect(pictures).toMatchObject([{ mode: { id: 'robot72' } }]);
  });

  it('does not take a black stripe in Martin M1 for the sync of Robot 36', () => {
    const editTone = (run) => ({ ...run, frequenciesHz: Array.from(run.frequenciesHz).fill(1500, 100, 120) });
    const samples = encodeTestCard({ modeId: 'martin1', firstLine: 200, lineCount: 18, clockPpm: 3000, editTone });

    expect(decodeEvents(samples)[0].picture.mode.id).toBe('martin1');
  });

  it.each(LOOKALIKE_KINDS)('starts nothing on %s', (kind) => {
    const samples = concatenateAudio(...[1, 2, 3].map((seed) => createLookalike(kind, 11, seed)));

    expect(decodeEvents(addNoise(samples, 20))).toEqual([]);
  });
});

describe('a fixed mode', () => {
  it.each(['robot36', 'robot72', 'martin2', 'scottie2'])(
    'skips the header and starts %s at its first row',
    (modeId) => {
      const [picture] = decodePictures(encodeTestCard({ modeId, lineCount: 18 }), { fixedModeId: modeId });

      expect(picture).toMatchObject({
        visCode: null,
        rowCount: 18,
        startS: expect.closeTo(getLineStartS(modeId, 0), 3),
      });
    },
  );

  it.each([
    ['robot36', 'robot72'],
    ['robot72', 'robot36'],
  ])('%s ignores a transmission in %s', (fixedModeId, modeId) => {
    expect(decodeEvents(encodeTestCard({ modeId, lineCount: 40 }), { fixedModeId })).toEqual([]);
  });

  it('ends an open picture of another mode', () => {
    const { decoder } = startDecoding(encodeTestCard({ modeId: 'robot36', lineCount: 20 }));

    expect(decoder.setFixedMode('pd120')).toMatchObject([{ type: 'pictureEnded', outcome: 'partial' }]);
  });
});
