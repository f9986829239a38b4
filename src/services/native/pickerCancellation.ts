import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

/** The document picker reports cancellation as a rejection, which on iOS need not be an Error. */
export function isPickerCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
