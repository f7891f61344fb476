import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { SystemCalls } from '../../../modules/system-calls';
import type { IncomingDocuments, PickedDocument } from '../../core/exchange/ports';
import type { AppLifecycle } from '../../core/runtime/devicePorts';
import { subscribeWhileForeground } from '../../core/runtime/whileForeground';
import { combineNativeSubscriptions } from '../nativeCalls';
import type { PhoneOs } from '../phoneOs';
import { convertUriToPath } from '../storage/fileUris';

export function wrapDocumentCopy(file: File, fileName: string, release: () => void): PickedDocument {
  return {
    fileName,
    sizeBytes: file.size,
    openReader() {
      const handle = file.open(FileMode.ReadOnly);
      return { readBytes: (maxByteCount) => handle.readBytes(maxByteCount), close: () => handle.close() };
    },
    release,
  };
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

async function takeAndroidDocument(): Promise<PickedDocument | null> {
  const file = new File(Paths.cache, `incoming-${randomUUID()}`);
  try {
    const fileName = await SystemCalls.takeIncomingFile(convertUriToPath(file.uri));
    return fileName === null ? null : wrapDocumentCopy(file, fileName, () => deleteIfPresent(file));
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
}

/** Android pauses the activity to deliver an intent, so each new one is followed by a resume. */
function createAndroidSource(lifecycle: AppLifecycle): IncomingDocuments {
  return {
    watchDocuments: (listener, onError) =>
      subscribeWhileForeground(lifecycle, () => {
        takeAndroidDocument()
          .then((document) => document && listener(document))
          .catch(onError);
        return () => {};
      }),
  };
}

/** iOS copies the file into an Inbox directory in the app's container, and opens the copy's URL. */
function createIosSource(): IncomingDocuments {
  let isLaunchUrlRead = false;
  return {
    watchDocuments(listener, onError) {
      function handleUrl(url: string | null): void {
        if (!url?.startsWith('file:')) return;
        const file = new File(url);
        const isOwnCopy = url.includes(`/${Paths.document.parentDirectory.name}/`) && url.includes('Inbox/');
        listener(wrapDocumentCopy(file, file.name, () => isOwnCopy && deleteIfPresent(file)));
      }
      if (!isLaunchUrlRead) Linking.getInitialURL().then(handleUrl).catch(onError);
      isLaunchUrlRead = true;
      return combineNativeSubscriptions(
        Linking.addEventListener('url', ({ url }) => void Promise.resolve(url).then(handleUrl).catch(onError)),
      );
    },
  };
}

export function createIncomingDocuments(os: PhoneOs, lifecycle: AppLifecycle): IncomingDocuments {
  return os === 'android' ? createAndroidSource(lifecycle) : createIosSource();
}
