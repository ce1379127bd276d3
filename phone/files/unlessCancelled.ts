import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document picker reports a cancel as an error. This makes it null. */
export async function unlessCancelled<T>(sheet: Promise<T>): Promise<T | null> {
  try {
    return await sheet;
  } catch (error) {
    const code = isErrorWithCode(error) && error.code;
    if (code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
