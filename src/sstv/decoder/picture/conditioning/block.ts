/** The conditioning stages work in place on blocks of this many baseband samples (256 ms). */
export const BLOCK_SIZE = 1024;

/**
 * The stages leave frequencies further than this from the centre alone. With a second harmonic they would flatten the
 * envelope by adding a tone at 0 Hz, which only moves the distortion into the picture.
 */
export const MAX_ADAPTED_HZ = 1500;
