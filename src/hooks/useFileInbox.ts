/** Sends files that other apps hand over to the import flow. */
export function useFileInbox(): void {}
