import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createMemoryDatabase } from '../../../dev/node/headlessSimulator';
import { readWholeFile } from '../../../src/core/runtime/fileStore';
import { readMeasurements } from '../../../src/core/sessions/measurements';
import { createTestApp, overwriteFile, parseSrt } from '../../support/testApp';

/** Records 30 s, changes the named files, and indexes the session again. */
async function damageSession(changesByFileName) {
  const app = await createTestApp();
  const { id } = await app.recordSession(30_000);
  for (const [fileName, changeBytes] of Object.entries(changesByFileName)) {
    const filePath = `sessions/${id}/${fileName}`;
    overwriteFile(app.fileStore, filePath, changeBytes(readWholeFile(app.fileStore, filePath)));
  }
  app.fileStore.deletePath('cache');
  const relaunched = await app.relaunchApp({ database: await createMemoryDatabase() });
  return { app: relaunched, session: relaunched.services.sessions.findSession(id) };
}

const fillWithZeros = (bytes) => bytes.fill(0);

test.each([
  ['a zero-filled', fillWithZeros],
  ['an empty', () => new Uint8Array(0)],
])('%s recording is listed as unreadable, and is not shared', async (_name, changeBytes) => {
  const { app, session } = await damageSession({ 'recording.SRT': changeBytes, 'fixes.csv': changeBytes });
  expect(session).toMatchObject({ state: 'failed', damage: 'unreadable' });
  await expect(app.shareText(session)).rejects.toThrow('no readable sample');
});

test.each([
  ['recording.SRT', fillWithZeros],
  ['recording.SRT', (bytes) => bytes.subarray(0, bytes.length >> 1)],
  ['fixes.csv', fillWithZeros],
])('with a damaged %s, the other file’s positions are shared', async (fileName, changeBytes) => {
  const { app, session } = await damageSession({ [fileName]: changeBytes });
  expect(session).toMatchObject({ state: 'failed', damage: 'incomplete' });
  expect(parseSrt(await app.shareText(session)).fixes.timeMs.at(-1)).toBeGreaterThan(28_000);
});

test.each([
  ['zero bytes', (bytes) => bytes.fill(0, 5000, 9000)],
  ['a missing end', (bytes) => bytes.subarray(0, 5000)],
])('a backup detects %s in a recording that is already indexed', async (_name, changeBytes) => {
  const app = await createTestApp();
  const [damaged, intact] = [await app.recordSession(30_000), await app.recordSession(5000)];
  overwriteFile(app.fileStore, damaged.filePath, changeBytes(readWholeFile(app.fileStore, damaged.filePath)));
  const { services } = await app.relaunchApp();
  await services.backupWriter.shareBackup();
  await services.indexUpdater.updateIndex();
  expect([damaged, intact].map(({ id }) => services.sessions.findSession(id).damage)).toEqual(['incomplete', null]);
});

test('a damaged document is kept, and rebuilt from the recording', async () => {
  const { app, session } = await damageSession({ 'session.json': fillWithZeros });
  expect(session).toMatchObject({ state: 'finished', durationMs: 30_000, startedAt: '2026-06-14T12:00:00.000Z' });
  expect(app.fileStore.listDirectory(`sessions/${session.id}`)).toContain('session.json.damaged');
});

test('zeros over any range of a recording are reported, and change no value that is read', async () => {
  const app = await createTestApp();
  const directoryPath = `sessions/${(await app.recordSession(20_000)).id}`;
  const readRecording = () => readMeasurements(directoryPath, 'recording.SRT', app);
  const listRows = (timesMs, values) =>
    [...timesMs].map((timeMs, index) => `${timeMs} ${values?.[index] ?? NaN}`).filter((row) => !row.endsWith('NaN'));
  const listValues = {
    'recording.SRT': (log) =>
      Object.entries(log.channels).flatMap(([name, values]) => listRows(log.timeMs, values).map((row) => name + row)),
    'fixes.csv': (log) => listRows(log.fixes.timeMs, log.fixes.latitudeDeg),
  };
  const intactLog = (await readRecording()).log;
  for (const [fileName, maxByteCount] of [
    ['recording.SRT', 3000],
    ['fixes.csv', 300],
  ]) {
    const filePath = `${directoryPath}/${fileName}`;
    const bytes = readWholeFile(app.fileStore, filePath);
    const intactValues = new Set(listValues[fileName](intactLog));
    await fc.assert(
      fc.asyncProperty(
        fc.nat(bytes.length - 1),
        fc.integer({ min: 1, max: maxByteCount }),
        async (offset, byteCount) => {
          overwriteFile(app.fileStore, filePath, bytes.slice().fill(0, offset, offset + byteCount));
          const { log, isDamaged } = await readRecording();
          expect(isDamaged).toBe(true);
          expect(listValues[fileName](log).filter((row) => !intactValues.has(row))).toEqual([]);
          expect(listValues[fileName](log).length).toBeGreaterThan(intactValues.size / 2);
        },
      ),
    );
    overwriteFile(app.fileStore, filePath, bytes);
  }
});
