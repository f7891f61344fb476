import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createRedactingLogger } from '../../../src/core/broadcast/redactingLogger';
import {
  moveSuffixToKey,
  normalizeStreamFields,
  resolveDestination,
  streamFieldsSchema,
} from '../../../src/core/broadcast/streamFields';
import { createStreamingApp, DESTINATION } from './streamingApp';

const { ingestUrl, streamKey } = DESTINATION;
const FIELDS = { ...DESTINATION, watchLink: 'https://watch.example/rider' };

test.each([
  { ingestUrl: ` ${ingestUrl}/ \n`, streamKey: ` ${streamKey}/\n` },
  { ingestUrl: 'RTMPS://ingest.example//live', streamKey: 'abcd-efgh-\u200B 1234' },
  { ingestUrl: `${ingestUrl}/${streamKey}/`, streamKey: '' },
  { ingestUrl: `${ingestUrl} ${streamKey}`, streamKey },
  { ingestUrl: '', streamKey: `${ingestUrl}/${streamKey}` },
  { watchLink: ' watch.example/rider ' },
])('pasted fields are normalized: %j', (pasted) => {
  expect(streamFieldsSchema.parse({ ...FIELDS, ...pasted })).toEqual(FIELDS);
});

test.each([
  ['rtmps://host.example:443/rtmp', 'FB-1-0-Ab?s_bl=1&a=Ab/c'],
  ['rtmp://host.example/live2?backup=1', 'key'],
  ['rtmp://[::1]:1935/application/instance', 'key'],
])('%s with its key appended is published unchanged', (url, key) => {
  const fields = streamFieldsSchema.parse({ ...FIELDS, ingestUrl: `${url}/${key}`, streamKey: '' });
  expect(resolveDestination(fields)).toEqual({ ingestUrl: url, streamKey: key });
});

test.each([
  ['ingestUrl', ''],
  ['ingestUrl', 'https://ingest.example/live'],
  ['ingestUrl', 'rtmp://ingest.example/'],
  ['ingestUrl', 'rtmp://ingest.example:99999/live'],
  ['ingestUrl', 'rtmp://user:password@ingest.example/live'],
  ['streamKey', ' '],
  ['streamKey', ingestUrl],
  ['watchLink', 'my channel'],
  ['watchLink', `https://watch.example/hls/${streamKey}.m3u8`],
])('the error for %s %j names that field', (name, value) => {
  const { error } = streamFieldsSchema.safeParse({ ...FIELDS, [name]: value });
  expect(error.issues.map(({ path }) => path)).toEqual([[name]]);
});

test('nothing that follows the application stays in a split ingest URL', () => {
  fc.assert(
    fc.property(fc.constantFrom('/', ' ', '//', '\n'), fc.string({ unit: 'binary' }), (separator, suffix) => {
      const fields = normalizeStreamFields({ ...FIELDS, ingestUrl: ingestUrl + separator + suffix });
      expect(moveSuffixToKey(fields).ingestUrl).toBe(ingestUrl);
    }),
  );
});

test('a log line has no form of the key', () => {
  const logger = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  const key = 'FB-1234?token=s3cr3t';
  const cause = new Error(`${key} ${encodeURIComponent(key)} FB-1234 is busy rtmp://host/app/other`);
  createRedactingLogger(logger, key).error('Failed', cause);
  expect(logger.error).toHaveBeenCalledWith('Failed', '[redacted] [redacted] [redacted] is busy [redacted]');
});

test('the key reaches secure storage, and no database row, log line or shared text', async () => {
  const app = await createStreamingApp();
  const { streamProfile } = app.services;
  const { database, secureStorage } = app.simulator.platform;
  const leakingFields = { ingestUrl: `htp://x/${streamKey}`, streamKey, watchLink: `https://x.example/${streamKey}` };
  await streamProfile.saveFields({ ...FIELDS, ingestUrl: `${ingestUrl}/${streamKey}`, streamKey: '' });
  await streamProfile.shareWatchLink(FIELDS);
  await streamProfile.saveFields(leakingFields);
  await expect(streamProfile.shareWatchLink(leakingFields)).rejects.toThrow('watchLink');
  await app.runWith({ isKeyRefused: true }, 0);
  await app.startBroadcast();

  const tables = database.executeSql("SELECT name FROM sqlite_master WHERE type = 'table'");
  const rows = tables.map(({ name }) => database.executeSql(`SELECT * FROM ${name}`));
  const writtenText = JSON.stringify(rows) + app.readText('logs/current.log');
  expect(writtenText).toContain(ingestUrl);
  expect(writtenText).toContain('NetStream.Publish.BadName');
  expect(writtenText).not.toContain(streamKey);
  expect(app.sharedItems).toEqual([{ text: FIELDS.watchLink }]);
  expect(await secureStorage.readSecret('streamKey')).toBe(streamKey);
  expect(await streamProfile.readFields()).toEqual(leakingFields);
});

test('a key that could not be read is not deleted by the next save', async () => {
  const app = await createStreamingApp();
  const { secureStorage } = app.simulator.platform;
  await secureStorage.writeSecret('streamKey', streamKey);
  vi.spyOn(secureStorage, 'readSecret').mockRejectedValueOnce(new Error('The keychain is locked'));
  await app.services.streamProfile.saveFields(await app.services.streamProfile.readFields());
  expect(await secureStorage.readSecret('streamKey')).toBe(streamKey);
});

test('an instance name does not replace the key, and is stored only in secure storage', async () => {
  const app = await createStreamingApp();
  const { database, secureStorage } = app.simulator.platform;
  const fields = { ...FIELDS, ingestUrl: `${ingestUrl}/instance` };
  await app.services.streamProfile.saveFields(fields);
  expect(app.services.streamSettings.store.getState().ingestUrl).toBe(ingestUrl);
  const relaunchedApp = await createStreamingApp((ports) => ({ ...ports, secureStorage }), { database });
  expect(streamFieldsSchema.parse(await relaunchedApp.services.streamProfile.readFields())).toEqual(fields);
});

test('an invalid watch link does not erase the saved one', async () => {
  const { streamProfile, streamSettings } = (await createStreamingApp()).services;
  await streamProfile.saveFields(FIELDS);
  await streamProfile.saveFields({ ...FIELDS, watchLink: 'my channel' });
  expect(streamSettings.store.getState().watchLink).toBe(FIELDS.watchLink);
});
