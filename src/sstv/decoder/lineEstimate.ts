/** What the line tracker tells the picture renderer about one sync period. */
export interface LineEstimate {
  /** Fractional baseband index at which the line's first segment starts. */
  startIndex: number;
  /** Actual duration of the line's segments divided by their nominal duration. */
  clockRatio: number;
  /** Received frequency minus nominal frequency. */
  offsetHz: number;
  /** False in a fade, and for a line that a timing step has garbled. A line with signal may still be partly noise. */
  hasSignal: boolean;
}
