/**
 * Every decoder stage works on complex baseband: the audio with `CENTER_HZ` mixed down to 0 Hz, at one fixed rate.
 * Sample `n` is the instant `n / BASEBAND_RATE` of the input, and a sine of amplitude 1 has magnitude 1.
 */
export const BASEBAND_RATE = 4000;
export const SAMPLES_PER_MS = BASEBAND_RATE / 1000;

/** The decoder advances in steps of 50 ms, so that its output does not depend on how the input is chunked. */
export const STEP_SAMPLE_COUNT = 50 * SAMPLES_PER_MS;
