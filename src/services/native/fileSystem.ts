import {exists, unlink} from 'react-native-fs';

export const FILE_URI_PREFIX = 'file://';

/** react-native-fs strips the scheme of a file URI but does not percent-decode it. */
export function decodeFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_URI_PREFIX.length));
}

export function encodeFileUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Rejection handler for deleting a temporary file: the next launch deletes whatever is left. */
export function ignoreCleanupError(): void {}
