/** Formats values for display. */
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

import type { Mode } from '@/sstv/modes';

export const MISSING_VALUE = '–';

const BYTES_PER_KB = 1000;
const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** `1:54`, to the nearest second. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.round(durationMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** `320×256` */
export function formatDimensions({ width, height }: { width: number; height: number }): string {
  return `${width}×${height}`;
}

/** `114 s` */
export function formatModeDuration(mode: Mode): string {
  return `${mode.roundedDurationS} s`;
}

/** `320×256 · 114 s` */
export function formatModeSummary(mode: Mode): string {
  return `${formatDimensions(mode)} · ${formatModeDuration(mode)}`;
}

/** `+12`, `-38` or `0`, to the nearest integer; `MISSING_VALUE` for null. */
export function formatSigned(value: number | null): string {
  if (value === null) return MISSING_VALUE;
  const roundedValue = Math.round(value);
  return roundedValue > 0 ? `+${roundedValue}` : String(roundedValue);
}

/** `640 KB` or `86.4 MB`, in the decimal units that the system's storage screens use. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount / BYTES_PER_KB;
  let unitIndex = 0;
  while (Math.round(value) >= BYTES_PER_KB && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_KB;
    unitIndex++;
  }
  return `${value.toFixed(unitIndex === 0 ? 0 : 1)} ${BYTE_UNITS[unitIndex]}`;
}

/** `09:32`, in local time. */
export function formatClockTime(timestampMs: number): string {
  return format(timestampMs, 'HH:mm');
}

/** `Today`, `Yesterday`, `5 January` or `5 January 2025`, in local time. */
export function formatDay(timestampMs: number, nowMs = Date.now()): string {
  if (isSameDay(timestampMs, nowMs)) return 'Today';
  if (isSameDay(timestampMs, subDays(nowMs, 1))) return 'Yesterday';
  return format(timestampMs, isSameYear(timestampMs, nowMs) ? 'd MMMM' : 'd MMMM yyyy');
}

/** `Today, 09:32` */
export function formatDayAndTime(timestampMs: number, nowMs = Date.now()): string {
  return `${formatDay(timestampMs, nowMs)}, ${formatClockTime(timestampMs)}`;
}
