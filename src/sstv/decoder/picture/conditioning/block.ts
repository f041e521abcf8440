/** The conditioning stages work in place on blocks of this many baseband samples (256 ms). */
export const BLOCK_SIZE = 1024;
