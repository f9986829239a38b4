/** The document picker with mocked dialogs. */
export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};
export const types = {allFiles: '*/*'};
export const pick = jest.fn();
export const saveDocuments = jest.fn();

export function isErrorWithCode(error: unknown) {
  return typeof error === 'object' && error !== null && 'code' in error;
}

/** On iOS a rejection can be a plain object. */
export const CANCELLATION = {code: errorCodes.OPERATION_CANCELED, message: 'user canceled'};
