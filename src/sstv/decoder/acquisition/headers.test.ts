import {
  addNoise,
  concatenateAudio,
  createCarrier,
  createSilence,
  mixAudio,
  synthesizeTones,
} from '../../../../test/signals/audio';
import {
  decodeEvents,
  decodePictures,
  listKeptPictures,
  listStateEvents,
  startDecoding,
} from '../../../../test/signals/decodeAudio';
import { addEcho } from '../../../../test/signals/echo';
import { measureCardError } from '../../../../test/signals/testCard';
import { createStandardHeader, encodeTestCard } from '../../../../test/signals/transmissions';
import { createHeaderTones, createTone } from '../../encoder/toneSequence';
import { encodeVisBits } from '../../tones';

describe('a valid header', () => {
  const [leader, leaderBreak, , ...frame] = createStandardHeader('robot36');
  const shortLeader = createTone(1900, 30);

  it.each([-300, -125, 300])('is read %i Hz off', (offsetHz) => {
    const [picture] = decodePictures(encodeTestCard({ modeId: 'robot36', lineCount: 16, offsetHz }));

    expect(picture).toMatchObject({ visCode: 8, offsetHz: expect.closeTo(offsetHz, 0) });
  });

  it.each([1, 2, 3])('is read at -6 dB SNR (seed %i)', (seed) => {
    const [event] = decodeEvents(addNoise(encodeTestCard({ modeId: 'robot36', lineCount: 16 }), -6, { seed }));

    expect(event).toMatchObject({ type: 'pictureStarted', picture: { visCode: 8 } });
  });

  it('is read through echo', () => {
    expect(decodePictures(addEcho(encodeTestCard({ modeId: 'robot36', lineCount: 16 })))).toMatchObject([
      { visCode: 8 },
    ]);
  });

  it.each([
    [
      'VOX tones',
      [...[1900, 1500, 2300, 1500].map((hz) => createTone(hz, 100)), leader, leaderBreak, leader, ...frame],
    ],
    ['one leader', [leader, ...frame]],
    ['30 ms leaders', [shortLeader, leaderBreak, shortLeader, ...frame]],
    ['a 1500 Hz leader segment', [leader, createTone(1500, 300), leader, ...frame]],
    ['a stop bit 40 ms late', [leader, ...frame.slice(0, -1), createTone(1300, 40), frame.at(-1)]],
    ['a first sync 20 ms late', [leader, ...frame, createTone(1200, 20)]],
  ])('gives an aligned picture with %s', (_, header) => {
    const [picture] = decodePictures(encodeTestCard({ modeId: 'robot36', lineCount: 16, header }));

    expect(picture.visCode).toBe(8);
    expect(measureCardError(picture, { endRow: 16 })).toBeLessThan(4);
  });

  it('gives an aligned Scottie picture without the starting sync', () => {
    const header = createStandardHeader('scottie2').slice(0, -1);

    const [picture] = decodePictures(encodeTestCard({ modeId: 'scottie2', lineCount: 16, header }));

    expect(measureCardError(picture, { endRow: 16 })).toBeLessThan(3);
  });

  it('gives an aligned PD picture when the stop bit serves as the first sync', () => {
    const header = [...createStandardHeader('pd120').slice(0, -1), createTone(1200, 10)];

    const [picture] = decodePictures(encodeTestCard({ modeId: 'pd120', lineCount: 8, header }));

    expect(measureCardError(picture, { endRow: 16 })).toBeLessThan(3);
  });
});

describe('an unknown header', () => {
  const encodeWithParityError = (modeId, lineCount) =>
    encodeTestCard({ modeId, lineCount, header: createStandardHeader(modeId, { hasParityError: true }) });

  it('is reported for the code of an unsupported mode', () => {
    const header = synthesizeTones(createHeaderTones(encodeVisBits(93)));

    expect(decodeEvents(concatenateAudio(header, createSilence(0.2)))).toEqual([{ type: 'unknownVis' }]);
  });

  it.each(['robot36', 'pd180'])('starts no picture from the %s lines that follow a parity error', (modeId) => {
    expect(listStateEvents(decodeEvents(addNoise(encodeWithParityError(modeId, 50), 10)))).toEqual(['unknownVis']);
  });

  it('suggests the mode that the line timing matches', () => {
    const { decoder } = startDecoding(encodeWithParityError('martin2', 18));

    expect(decoder.getStatus()).toMatchObject({ state: 'unknownVis', suggestedMode: { id: 'martin2' } });
  });

  it('is decoded from the first row when the suggestion is accepted', () => {
    const { decoder } = startDecoding(encodeWithParityError('robot36', 30));

    const [picture] = listKeptPictures([...decoder.acceptSuggestedMode(), ...decoder.flush()]);

    expect(picture).toMatchObject({ visCode: null, rowCount: 30, startS: expect.closeTo(0.91, 3) });
  });

  it.each([
    [4, 'unknownVis'],
    [5.5, 'listening'],
  ])('%f s after the last sync leaves the state %s', (silenceS, state) => {
    const { decoder } = startDecoding(concatenateAudio(encodeWithParityError('robot36', 20), createSilence(silenceS)));

    expect(decoder.getStatus().state).toBe(state);
  });

  it('gives way to the next valid header', () => {
    const samples = concatenateAudio(
      encodeWithParityError('robot36', 20),
      encodeTestCard({ modeId: 'martin2', lineCount: 16 }),
    );

    expect(decodePictures(samples)).toMatchObject([{ visCode: 40, rowCount: 16 }]);
  });

  it('is not reported when the wrong bit is doubtful', () => {
    const wrongParityBit = createCarrier(1300, 0.03);
    const samples = mixAudio(encodeTestCard({ modeId: 'robot36', lineCount: 20 }), wrongParityBit, {
      startS: 0.85,
      gainDb: 4,
    });

    expect(listStateEvents(decodeEvents(samples))).toEqual(['pictureStarted', 'pictureEnded']);
  });
});
