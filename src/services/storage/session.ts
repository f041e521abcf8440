import type { ModeId } from '@/sstv/modes';

export const MAX_NOTE_LENGTH = 200;

export type Direction = 'rx' | 'tx';
export type ReceptionStatus = 'receiving' | 'complete' | 'partial';
export type TransmissionStatus = 'generated' | 'played' | 'exported';
export type SessionStatus = ReceptionStatus | TransmissionStatus;
export type SessionFilter = 'all' | Direction;

/** One History record: a received or transmitted picture. Paths are relative to the document directory. */
export interface Session {
  id: string;
  direction: Direction;
  modeId: ModeId;
  /** Null when the picture was received without a header. */
  visCode: number | null;
  status: SessionStatus;
  /** Epoch milliseconds. */
  startedAt: number;
  durationMs: number;
  linesDecoded: number;
  linesTotal: number;
  width: number;
  height: number;
  imagePath: string;
  thumbPath: string;
  audioPath: string | null;
  sampleRate: number;
  slantPpm: number | null;
  note: string;
  sourceAssetId: string | null;
  /** The reduced copy of a transmission's photo, for Re-encode. */
  sourcePath: string | null;
  framingJson: string | null;
}

/** The last session of a page. The next page starts after it. */
export type SessionCursor = Pick<Session, 'startedAt' | 'id'>;

export interface SessionPage {
  sessions: Session[];
  /** Null on the last page. */
  nextCursor: SessionCursor | null;
}

export interface StorageUsage {
  sessionCount: number;
  imageByteCount: number;
  audioByteCount: number;
}

export interface SessionEvent {
  /** `deleted` is emitted before the files are removed, so that listeners can stop using them. */
  type: 'changed' | 'deleted';
  sessionIds: string[];
}
