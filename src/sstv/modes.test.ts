import { getMode } from './modes';

it.each([
  ['robot36', 8, 320, 240, 150, 36, 36.91],
  ['robot72', 12, 320, 240, 300, 72, 72.91],
  ['martin1', 44, 320, 256, 446.446, 114, 115.2],
  ['martin2', 40, 320, 256, 226.798, 58, 58.97],
  ['scottie1', 60, 320, 256, 428.22, 110, 110.543],
  ['scottie2', 56, 320, 256, 277.692, 71, 72.008],
  ['pd90', 99, 320, 256, 703.04, 90, 90.899],
  ['pd120', 95, 640, 496, 508.48, 126, 127.013],
  ['pd180', 96, 640, 496, 754.24, 187, 187.962],
])(
  'gives %s its standard code, size and timing',
  (modeId, visCode, width, height, lineMs, roundedDurationS, durationS) => {
    expect(getMode(modeId)).toMatchObject({
      visCode,
      width,
      height,
      roundedDurationS,
      lineMs: expect.closeTo(lineMs, 6),
      durationMs: expect.closeTo(durationS * 1000, 0),
    });
  },
);
