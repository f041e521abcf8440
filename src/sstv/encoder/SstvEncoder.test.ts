import { getMode } from '../modes';
import { SstvEncoder } from './SstvEncoder';

const SAMPLE_RATE = 48000;
const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
const WINDOW_LENGTH = 24;
const TOLERANCE_HZ = 1.5;

const RGBA = [204, 102, 51, 255];
const [RED, GREEN, BLUE] = [2140, 1820, 1660];
/** The BT.601 studio levels of that colour are 124.8, 90.5 and 176.4. */
const [Y, CB, CR] = [1891.5, 1783.9, 2053.5];

/** Pairs a flat list of alternating frequencies in Hz and durations in ms. */
function pairTones(...values) {
  return values.flatMap((frequencyHz, index) =>
    index % 2 === 0 ? { frequencyHz, durationMs: values[index + 1] } : [],
  );
}

const ROBOT_36_LINE_PAIR = [
  ...pairTones(1200, 9, 1500, 3, Y, 88, 1500, 4.5, 1900, 1.5, CR, 44),
  ...pairTones(1200, 9, 1500, 3, Y, 88, 2300, 4.5, 1900, 1.5, CB, 44),
];
const ROBOT_72_LINE = pairTones(1200, 9, 1500, 3, Y, 138, 1500, 4.5, 1900, 1.5, CR, 69, 2300, 4.5, 1900, 1.5, CB, 69);
const createMartinLine = (scanMs) =>
  pairTones(1200, 4.862, 1500, 0.572, GREEN, scanMs, 1500, 0.572, BLUE, scanMs, 1500, 0.572, RED, scanMs, 1500, 0.572);
const createScottieLine = (scanMs) =>
  pairTones(1500, 1.5, GREEN, scanMs, 1500, 1.5, BLUE, scanMs, 1200, 9, 1500, 1.5, RED, scanMs);
const createPdLine = (scanMs) => pairTones(1200, 20, 1500, 2.08, Y, scanMs, CR, scanMs, CB, scanMs, Y, scanMs);

function encodeFlatPicture(modeId, sampleRate = SAMPLE_RATE, chunkLength = Infinity) {
  const mode = getMode(modeId);
  const encoder = new SstvEncoder(mode, Buffer.alloc(mode.width * mode.height * 4, Buffer.from(RGBA)), sampleRate);
  const pcm = new Int16Array(encoder.sampleCount);
  for (let offset = 0; offset < pcm.length; offset += chunkLength) {
    encoder.read(pcm.subarray(offset, offset + chunkLength));
  }
  return pcm;
}

/** In a pure tone, the mean of a sample's two neighbours is that sample times the cosine of the phase step. */
function measureFrequencyHz(pcm, startIndex) {
  let product = 0;
  let energy = 0;
  for (let index = startIndex + 1; index < startIndex + WINDOW_LENGTH; index++) {
    product += (pcm[index] * (pcm[index - 1] + pcm[index + 1])) / 2;
    energy += pcm[index] ** 2;
  }
  return (Math.acos(product / energy) * SAMPLE_RATE) / (2 * Math.PI);
}

/** Measures the first and last samples of each tone, so that an edge which is off by a few samples fails. */
function findMismatchedTones(pcm, startMs, expectedTones) {
  let timeMs = startMs;
  return expectedTones.flatMap((tone) => {
    const firstIndex = Math.ceil(timeMs * SAMPLES_PER_MS);
    timeMs += tone.durationMs;
    const lastIndex = Math.floor(timeMs * SAMPLES_PER_MS);
    const measuredHz = [firstIndex, lastIndex - WINDOW_LENGTH].map((index) => measureFrequencyHz(pcm, index));
    return measuredHz.every((value) => Math.abs(value - tone.frequencyHz) < TOLERANCE_HZ)
      ? []
      : { ...tone, measuredHz };
  });
}

describe.each`
  modeId        | visBits       | firstLineMs | tones                        | periodMs   | periodCount | durationS
  ${'robot36'}  | ${'00010001'} | ${910}      | ${ROBOT_36_LINE_PAIR}        | ${300}     | ${120}      | ${36.91}
  ${'robot72'}  | ${'00110000'} | ${910}      | ${ROBOT_72_LINE}             | ${300}     | ${240}      | ${72.91}
  ${'martin1'}  | ${'00110101'} | ${910}      | ${createMartinLine(146.432)} | ${446.446} | ${256}      | ${115.2}
  ${'martin2'}  | ${'00010100'} | ${910}      | ${createMartinLine(73.216)}  | ${226.798} | ${256}      | ${58.97}
  ${'scottie1'} | ${'00111100'} | ${919}      | ${createScottieLine(138.24)} | ${428.22}  | ${256}      | ${110.543}
  ${'scottie2'} | ${'00011101'} | ${919}      | ${createScottieLine(88.064)} | ${277.692} | ${256}      | ${72.008}
  ${'pd90'}     | ${'11000110'} | ${910}      | ${createPdLine(170.24)}      | ${703.04}  | ${128}      | ${90.899}
  ${'pd120'}    | ${'11111010'} | ${910}      | ${createPdLine(121.6)}       | ${508.48}  | ${248}      | ${127.013}
  ${'pd180'}    | ${'00000110'} | ${910}      | ${createPdLine(183.04)}      | ${754.24}  | ${248}      | ${187.962}
`('$modeId', ({ modeId, visBits, firstLineMs, tones, periodMs, periodCount, durationS }) => {
  let pcm;

  beforeAll(() => {
    pcm = encodeFlatPicture(modeId);
  });

  it('sends the VIS header, with the least significant bit first and even parity', () => {
    const fadeMs = 2;
    const bitTones = [...visBits].flatMap((bit) => pairTones(bit === '1' ? 1100 : 1300, 30));
    const header = [
      ...pairTones(1900, 300 - fadeMs, 1200, 10, 1900, 300, 1200, 30),
      ...bitTones,
      ...pairTones(1200, 30),
    ];

    expect(findMismatchedTones(pcm, fadeMs, header)).toEqual([]);
  });

  it('sends the standard tones and timings in the first line', () => {
    expect(findMismatchedTones(pcm, firstLineMs, tones)).toEqual([]);
  });

  it('has not drifted by the end of the picture', () => {
    expect(findMismatchedTones(pcm, firstLineMs + (periodCount - 2) * periodMs, tones)).toEqual([]);
  });

  it(`lasts ${durationS} s, to one sample`, () => {
    expect(pcm.length / SAMPLE_RATE).toBeCloseTo(durationS, 3);
    expect(pcm.length).toBeCloseTo((firstLineMs + periodCount * periodMs) * SAMPLES_PER_MS, 0);
  });
});

it('sends one extra sync pulse after a Scottie header', () => {
  expect(findMismatchedTones(encodeFlatPicture('scottie2'), 910, pairTones(1200, 9))).toEqual([]);
});

it('never steps further between samples than the highest tone does', () => {
  const pcm = encodeFlatPicture('robot36');

  const maxStep = pcm.reduce((max, sample, index) => Math.max(max, Math.abs(sample - (pcm[index - 1] ?? 0))), 0);

  const peak = Math.max(...pcm.subarray(0, 10_000));
  expect(maxStep).toBeLessThanOrEqual(2 * peak * Math.sin((Math.PI * 2300) / SAMPLE_RATE) + 2);
});

it('starts and ends near silence', () => {
  const pcm = encodeFlatPicture('robot36');

  const edgeSamples = [...pcm.subarray(0, 5), ...pcm.subarray(-5)];

  expect(Math.max(...edgeSamples.map(Math.abs))).toBeLessThan(0.005 * 32767);
});

it('applies the same fades when a chunk is shorter than a fade', () => {
  const [chunkedBytes, wholeBytes] = [7, Infinity].map((length) =>
    Buffer.from(encodeFlatPicture('robot36', 8000, length).buffer),
  );

  expect(chunkedBytes.equals(wholeBytes)).toBe(true);
});

it('rejects pixels of another size', () => {
  expect(() => new SstvEncoder(getMode('pd120'), new Uint8Array(320 * 256 * 4), SAMPLE_RATE)).toThrow('needs 640×496');
});
