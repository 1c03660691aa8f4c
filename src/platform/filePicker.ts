import {errorCodes, isErrorWithCode, pick} from '@react-native-documents/picker';
import type {PickFile} from './transferContracts';

// `fetch` opens content:// and file:// addresses and decodes natively, where react-native-fs would
// decode in JavaScript. For bytes that are not UTF-8, iOS gives no string at all.
const readText = async (uri: string): Promise<string> =>
  ((await (await fetch(uri)).text()) as string | null) ?? '\uFFFD';

export const pickFile: PickFile = async () => {
  try {
    // Any type: providers label CSV files in many ways, and .dec files not at all.
    const [file] = await pick();
    return {name: file.name ?? 'File', bytes: file.size, read: () => readText(file.uri)};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};
