import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {v4 as createUuid} from 'uuid';
import type {DocumentPicker, PickedDocument} from '../services';
import {files} from './files';
import {toPlatformError} from './nativeErrors';
import {decodeFileUri, moveIntoSandbox} from './sandbox';

export const documents: DocumentPicker = {
  async pickDocument() {
    try {
      const [{uri, name}] = await pick({mode: 'import'});
      return await copyIntoCache(uri, name ?? '');
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw toPlatformError(error);
    }
  },
};

/** Android returns a content URI that is readable only for a short time. */
async function copyIntoCache(uri: string, fileName: string): Promise<PickedDocument> {
  // The copy has a generated name, because another app chooses `fileName`.
  const copyName = createUuid();
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: copyName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = `cache/imports/${copyName}` as const;
  await moveIntoSandbox(decodeFileUri(copy.localUri), path);
  return {path, fileName, sizeBytes: await files.getSize(path)};
}
