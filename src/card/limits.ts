/** The largest real download is about 123 KB, so a larger file is refused before it is read. */
export const MAX_CARD_FILE_BYTES = 2 * 1024 * 1024;
