import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document picker reports cancellation by rejecting. */
export function isPickerCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
