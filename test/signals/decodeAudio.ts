import { SstvDecoder } from '@/sstv/decoder/SstvDecoder';
import type { DecoderEvent, DecoderOptions, Picture, PictureOutcome } from '@/sstv/decoder/types';

import { SAMPLE_RATE } from './audio';

type KeptPicture = Picture & { outcome: PictureOutcome };

/** Returns a decoder that has heard `samples` and is still listening. */
export function startDecoding(samples: Float32Array, options: Partial<DecoderOptions> = {}) {
  const decoder = new SstvDecoder({ sampleRate: SAMPLE_RATE, ...options });
  return { decoder, events: decoder.pushSamples(samples) };
}

export function decodeEvents(samples: Float32Array, options?: Partial<DecoderOptions>): DecoderEvent[] {
  const { decoder, events } = startDecoding(samples, options);
  return [...events, ...decoder.flush()];
}

export function listKeptPictures(events: DecoderEvent[]): KeptPicture[] {
  return events.flatMap((event) =>
    event.type === 'pictureEnded' && event.outcome !== 'dropped' ? [{ ...event.picture, outcome: event.outcome }] : [],
  );
}

export function decodePictures(samples: Float32Array, options?: Partial<DecoderOptions>): KeptPicture[] {
  return listKeptPictures(decodeEvents(samples, options));
}

/** Returns the types of the events that change the decoder's state. */
export function listStateEvents(events: DecoderEvent[]): DecoderEvent['type'][] {
  return events.map((event) => event.type).filter((type) => type !== 'pixelsChanged');
}
