/** The URL of a file that another app opens is not a route. The `incomingDocuments` port delivers the file. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!/^(file|content):/.test(path)) return path;
  return initial ? '/' : null;
}
