import { z } from 'zod';

import type { StreamDestination } from './ports';

export const EXAMPLE_INGEST_URL = 'rtmps://a.rtmps.youtube.com/live2';

/** What the rider copies from the video platform. */
export interface StreamFields extends StreamDestination {
  watchLink: string;
}

/** Captures the scheme, the host with the application, and whatever follows a slash or a space. */
const PASTED_URL_PATTERN = /^(rtmps?):\/\/([^/\s]+\/+[^/\s]+)([\s\S]*)$/i;
const INGEST_URL_PATTERN = /^rtmps?:\/\/(?:[\w.-]+|\[[\da-f:]+\])(?::(\d+))?\/[^/\s]\S*$/i;
const WATCH_LINK_PATTERN = /^https?:\/\/[^\s/.]\S*$/i;
const SCHEMELESS_LINK_PATTERN = /^(?:[\w-]+\.)+[a-z]{2,}(?:\/\S*)?$/i;
/** Web pages insert these to wrap long text. */
const ZERO_WIDTH_PATTERN = /[\u200B-\u200F\u2060]/g;
const MAX_PORT = 65_535;
/** A shorter key can be a substring of an unrelated word. */
const MIN_DISTINCTIVE_KEY_LENGTH = 8;

function trimPastedText(text: string): string {
  return text.replace(ZERO_WIDTH_PATTERN, '').trim();
}

function normalizeStreamKey(text: string): string {
  return trimPastedText(text)
    .replace(/\s/g, '')
    .replace(/^\/+|(?<!\/)\/+$/g, '');
}

function splitPastedUrl(text: string): StreamDestination | null {
  const match = PASTED_URL_PATTERN.exec(trimPastedText(text));
  if (match === null) return null;
  const [, scheme, hostAndApplication, remainder] = match;
  return {
    ingestUrl: `${scheme.toLowerCase()}://${hostAndApplication.replace(/\/+/, '/')}`,
    streamKey: normalizeStreamKey(remainder),
  };
}

/** What follows the application in an ingest URL: an instance name or a key. Empty when nothing does. */
export function getUrlSuffix(ingestUrl: string): string {
  return splitPastedUrl(ingestUrl)?.streamKey ?? '';
}

export function joinPath(...segments: string[]): string {
  return segments.filter((segment) => segment !== '').join('/');
}

/** Everything after the application, because any of it can be secret. */
export function getSecretPath({ ingestUrl, streamKey }: StreamDestination): string {
  return joinPath(getUrlSuffix(ingestUrl), streamKey);
}

/** Replaces the key with the ingest URL's suffix, if there is one. */
export function moveSuffixToKey(fields: StreamFields): StreamFields {
  return getUrlSuffix(fields.ingestUrl) === '' ? fields : { ...fields, ...splitPastedUrl(fields.ingestUrl) };
}

/** Removes what pasting adds, and the key from the end of the ingest URL. A whole URL in the key field fills both. */
export function normalizeStreamFields(fields: StreamFields): StreamFields {
  const link = trimPastedText(fields.watchLink);
  const watchLink = SCHEMELESS_LINK_PATTERN.test(link) ? `https://${link}` : link;
  if (getUrlSuffix(fields.streamKey) !== '')
    return moveSuffixToKey({ ingestUrl: fields.streamKey, streamKey: '', watchLink });
  const streamKey = normalizeStreamKey(fields.streamKey);
  const splitUrl = splitPastedUrl(fields.ingestUrl);
  if (splitUrl === null) return { ingestUrl: trimPastedText(fields.ingestUrl), streamKey, watchLink };
  const suffix = splitUrl.streamKey;
  const instanceName = `/${suffix}`.endsWith(`/${streamKey}`) ? suffix.slice(0, -streamKey.length - 1) : suffix;
  return { ingestUrl: joinPath(splitUrl.ingestUrl, instanceName), streamKey, watchLink };
}

function containsStreamKey(watchLink: string, streamKey: string): boolean {
  if (streamKey.length >= MIN_DISTINCTIVE_KEY_LENGTH) return watchLink.includes(streamKey);
  return streamKey !== '' && watchLink.split(/[/?&=#.]/).includes(streamKey);
}

function findIngestUrlError(ingestUrl: string): string | null {
  if (ingestUrl === '') return 'Enter the ingest URL from your live dashboard.';
  const match = INGEST_URL_PATTERN.exec(ingestUrl);
  return match === null || Number(match[1]) > MAX_PORT ? `The ingest URL must look like ${EXAMPLE_INGEST_URL}` : null;
}

function findStreamKeyError(streamKey: string): string | null {
  if (streamKey === '') return 'Enter the stream key from your live dashboard.';
  return /^\w+:\/\//.test(streamKey) ? 'This is a URL. Paste the stream key here.' : null;
}

function findWatchLinkError({ watchLink, streamKey }: StreamFields): string | null {
  if (watchLink === '') return null;
  if (containsStreamKey(watchLink, streamKey)) return 'The watch link contains your stream key. Use the public link.';
  return WATCH_LINK_PATTERN.test(watchLink) ? null : 'The watch link must be a web address, like https://youtu.be/…';
}

/** The rider's message for each invalid field. `fields` must be normalized. */
export function findFieldErrors(fields: StreamFields): Record<keyof StreamFields, string | null> {
  return {
    ingestUrl: findIngestUrlError(fields.ingestUrl),
    streamKey: findStreamKeyError(fields.streamKey),
    watchLink: findWatchLinkError(fields),
  };
}

export const streamFieldsSchema = z
  .object({ ingestUrl: z.string(), streamKey: z.string(), watchLink: z.string() })
  .transform(normalizeStreamFields)
  .transform((fields) => (fields.streamKey === '' ? moveSuffixToKey(fields) : fields))
  .superRefine((fields, context) => {
    for (const [fieldName, message] of Object.entries(findFieldErrors(fields))) {
      if (message !== null) context.addIssue({ code: 'custom', path: [fieldName], message });
    }
  });

/** Returns null unless the watch link is valid and safe to share. */
export function findShareableLink(typedFields: StreamFields): string | null {
  const fields = normalizeStreamFields(typedFields);
  return fields.watchLink === '' || findWatchLinkError(fields) !== null ? null : fields.watchLink;
}

/** To an RTMP server, only the key's last path segment is the stream's name. */
export function resolveDestination({ ingestUrl, streamKey }: StreamDestination): StreamDestination {
  const slashIndex = streamKey.split('?')[0].lastIndexOf('/');
  if (slashIndex < 0) return { ingestUrl, streamKey };
  return { ingestUrl: `${ingestUrl}/${streamKey.slice(0, slashIndex)}`, streamKey: streamKey.slice(slashIndex + 1) };
}
