import { addNoise, concatenateAudio, createSilence, mixAudio, muteAudio } from '../../../../test/signals/audio';
import { decodePictures, startDecoding } from '../../../../test/signals/decodeAudio';
import { createStandardHeader, encodeTestCard } from '../../../../test/signals/transmissions';

const robot36 = encodeTestCard({ modeId: 'robot36', lineCount: 100 });
const martin2 = encodeTestCard({ modeId: 'martin2', lineCount: 40 });

it('keeps two pictures that follow each other without a pause', () => {
  const pictures = decodePictures(concatenateAudio(encodeTestCard({ modeId: 'robot36' }), martin2));

  expect(pictures).toMatchObject([
    { visCode: 8, outcome: 'complete' },
    { visCode: 40, rowCount: 40 },
  ]);
});

it.each([
  ['other', 0.05],
  ['the same', 0.14],
])('starts a new picture when a transmission restarts on %s line timing', (_, pauseS) => {
  const part = encodeTestCard({ modeId: 'robot36', lineCount: 20 });

  const pictures = decodePictures(concatenateAudio(part, createSilence(pauseS), part));

  expect(pictures).toMatchObject([{ rowCount: 20 }, { visCode: 8, rowCount: 20 }]);
});

it('separates a restart on the same line timing in a fixed mode', () => {
  const part = encodeTestCard({ modeId: 'robot36', lineCount: 20 });

  const pictures = decodePictures(concatenateAudio(part, createSilence(0.14), part), { fixedModeId: 'robot36' });

  expect(pictures).toMatchObject([{ rowCount: 20 }, { rowCount: 20 }]);
});

it('does not resume into a restart whose header has a parity error', () => {
  const header = createStandardHeader('robot36', { hasParityError: true });
  const restart = encodeTestCard({ modeId: 'robot36', lineCount: 20, header });

  expect(decodePictures(concatenateAudio(robot36, createSilence(0.14), restart))).toMatchObject([{ rowCount: 100 }]);
});

it.each([0, 15])('keeps a weak picture heard after an aborted one, when the input ends %i s later', (silenceS) => {
  const samples = concatenateAudio(mixAudio(robot36, martin2, { startS: 17, gainDb: -22 }), createSilence(silenceS));

  expect(decodePictures(addNoise(samples, 20))).toMatchObject([{ visCode: 8 }, { visCode: 40 }]);
});

it('starts a headerless picture of another mode after an aborted one', () => {
  const lines = encodeTestCard({ modeId: 'martin2', firstLine: 50, lineCount: 30 });

  const pictures = decodePictures(concatenateAudio(robot36, createSilence(1), lines));

  expect(pictures).toMatchObject([{ rowCount: 100 }, { mode: { id: 'martin2' }, rowCount: 30 }]);
});

it('hands over to a stronger second station, and keeps the first picture as partial', () => {
  const pictures = decodePictures(mixAudio(robot36, martin2, { startS: 5, gainDb: 6 }));

  expect(pictures).toMatchObject([
    { visCode: 8, outcome: 'partial' },
    { visCode: 40, rowCount: 40 },
  ]);
});

it('stays with the first station when the second is weaker', () => {
  expect(decodePictures(mixAudio(robot36, martin2, { startS: 5, gainDb: -4 }))).toMatchObject([
    { visCode: 8, rowCount: 100 },
  ]);
});

it('stays with the first station through a fade that uncovers a weaker one', () => {
  const samples = mixAudio(muteAudio(robot36, 12.5, 1.5), martin2, { startS: 5, gainDb: -4 });

  expect(decodePictures(addNoise(samples, 20))).toMatchObject([{ visCode: 8, rowCount: 100 }]);
});

it('receives a weaker overlapping station from its first row once the first has ended', () => {
  const samples = mixAudio(encodeTestCard({ modeId: 'robot36' }), martin2, { startS: 33, gainDb: -3 });

  expect(decodePictures(samples)).toMatchObject([{ outcome: 'complete' }, { visCode: 40, rowCount: 40 }]);
});

it('ignores the rest of a picture that was ended during a fade', () => {
  const { decoder } = startDecoding(concatenateAudio(robot36, createSilence(6)));
  decoder.endPicture();

  expect(decoder.pushSamples(encodeTestCard({ modeId: 'robot36', firstLine: 140, lineCount: 40 }))).toEqual([]);
});
