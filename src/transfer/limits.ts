export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_ARCHIVE_BYTES = 16 * BYTES_PER_MEGABYTE;

/** Directories and system entries count too. */
export const MAX_ARCHIVE_ENTRY_COUNT = 2000;

/** A longer file name, or label from a backup, is truncated to this many UTF-16 code units. */
export const MAX_NAME_LENGTH = 255;
