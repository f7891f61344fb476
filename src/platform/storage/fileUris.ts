import { CACHE_DIRECTORY } from '../../core/runtime/fileStore';

/** `file://` URIs of directories. */
export interface StorageRoots {
  /** Persistent, and excluded from cloud backup. */
  dataUri: string;
  /** The OS cache directory: the only private one that react-native-share's FileProvider covers. */
  cacheUri: string;
}

/**
 * Maps a FileStore path to a URI. Each segment is encoded here, because expo-file-system's own `Paths.join` leaves
 * "[" and "]" unencoded, which `java.net.URI` rejects.
 */
export function resolveFileUri({ dataUri, cacheUri }: StorageRoots, path: string): string {
  const segments = path.split('/');
  const rootUri = segments[0] === CACHE_DIRECTORY ? cacheUri : dataUri;
  return [rootUri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}
