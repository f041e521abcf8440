import { z } from 'zod';

import { MODE_IDS } from '@/sstv/modes';

import { DEFAULT_OVERLAY, overlaySchema } from '../imaging/framing';

export const SAMPLE_RATES = [44100, 48000] as const;

/** A missing or invalid value reads as its default. */
export const settingsSchema = z.object({
  keepAudio: z.boolean().catch(false),
  sampleRate: z.literal(SAMPLE_RATES).catch(48000),
  defaultTxMode: z.enum(MODE_IDS).catch('martin1'),
  autoSave: z.boolean().catch(false),
  slantCorrection: z.boolean().catch(true),
  noticeAccepted: z.boolean().catch(false),
  /** The last callsign, with its corner and colour. */
  lastOverlay: overlaySchema.catch(DEFAULT_OVERLAY),
  /** The level of transmitted audio, which an operator sets once for the radio. */
  playbackVolume: z.number().positive().max(1).catch(0.8),
});

export type Settings = z.infer<typeof settingsSchema>;
