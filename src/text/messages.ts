/** Reports any failed write. */
export const STORAGE_ERROR_TITLE = 'Not enough storage';
