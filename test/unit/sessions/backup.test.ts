import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { createByteReader, readWholeFile } from '../../../src/core/runtime/fileStore';
import { createVolatileFileStore, killAtOperation } from '../../support/powerLoss';
import { createTestApp, overwriteFile } from '../../support/testApp';
import { createOvalApp } from '../timing/ovalApp';

const MANIFEST_PATH = 'trackside-backup.json';

async function writeBackup({ services, fileStore, sharedItems }) {
  await services.backupWriter.shareBackup();
  return readWholeFile(fileStore, sharedItems.at(-1).filePath);
}

const restoreBackup = ({ services }, bytes, options?) =>
  services.backupRestorer.restoreBackup(
    { sizeBytes: bytes.length, openReader: () => createByteReader(bytes) },
    options,
  );

function describeLibrary({ services: { sessions, tracks, vehicleDocuments, unitSettings }, fileStore }) {
  return {
    sessions: sessions.listSessions(100).map((session) => ({
      ...session,
      laps: sessions.listLaps(session.id),
      personalBest: sessions.findPersonalBest(session.trackId, session.vehicleId),
    })),
    tracks: tracks.listTracks(),
    vehicles: new Set(vehicleDocuments.listItems()),
    units: unitSettings.store.getState(),
    stagedNames: fileStore.listDirectory('restore'),
  };
}

async function createUsedApp() {
  const app = await createOvalApp();
  const { sessionLibrary, sessions, vehicles, tracks, unitSettings } = app.services;
  const { id, trackId } = await app.recordRide();
  await sessionLibrary.editSession(id, { name: 'Morning', note: 'Wet' });
  await sessionLibrary.setLapExclusion(id, sessions.listLaps(id)[0], true);
  tracks.updateTrack(trackId, { name: 'Oval', isConfirmed: true });
  vehicles.activateVehicle(vehicles.addVehicle({ name: 'Rotax', kind: 'kart', maxRpm: 15_000, redlineRpm: 14_000 }));
  unitSettings.updateValues({ speedUnit: 'mph' });
  await app.recordRide({ lapCount: 2 }, { 1000: 'start', 16_001: 'lap' });
  return app;
}

let sharedBackup;
const getBackup = () =>
  (sharedBackup ??= createUsedApp().then(async (app) => ({
    bytes: await writeBackup(app),
    library: describeLibrary(app),
  })));

test('a restore on a new phone gives the same library, and a second one adds nothing', async () => {
  const { bytes, library } = await getBackup();
  const app = await createTestApp();
  expect(await restoreBackup(app, bytes)).toMatchObject({ addedCount: 2 });
  expect(await restoreBackup(app, zipSync(unzipSync(bytes)))).toMatchObject({ addedCount: 0, existingCount: 2 });
  expect(describeLibrary(app)).toEqual(library);
  expect(app.services.vehicles.getActiveVehicle().name).toBe('Rotax');
});

test('a restore merges a track and a vehicle that the new phone already has', async () => {
  const app = await createOvalApp();
  await app.recordRide({ paceMps: 28 });
  await restoreBackup(app, (await getBackup()).bytes);
  const { sessions, tracks, vehicles } = describeLibrary(app);
  expect(tracks).toMatchObject([{ name: 'Oval' }]);
  expect(sessions.map(({ trackId }) => trackId)).toEqual(Array(3).fill(tracks[0].id));
  expect(new Set(sessions.map(({ vehicleId }) => vehicleId))).toEqual(new Set([...vehicles].map(({ id }) => id)));
  expect(vehicles.size).toBe(2);
});

test('a backup has no stream key, video or open recording, and its status lists its sessions', async () => {
  const app = await createTestApp();
  const { id } = await app.recordSession(1000);
  await app.simulator.platform.secureStorage.writeSecret('streamKey', 'secret-key');
  overwriteFile(app.fileStore, `sessions/${id}/video/1.mp4`, strToU8('video'));
  app.services.recorder.startRecording();
  const files = unzipSync(await writeBackup(app));
  expect(
    Object.keys(files)
      .filter((path) => path.startsWith('sessions'))
      .sort(),
  ).toEqual(['fixes.csv', 'recording.SRT', 'session.json'].map((name) => `sessions/${id}/${name}`));
  expect(Buffer.concat(Object.values(files)).toString()).not.toContain('secret-key');
  expect((await app.relaunchApp()).services.backupWriter.statusStore.getState().sessionIds).toEqual([id]);
});

test('a restore repairs a damaged recording and keeps this phone’s edits, and never replaces an intact one', async () => {
  const app = await createTestApp();
  const { id, filePath } = await app.recordSession(8000);
  const intactBackup = await writeBackup(app);
  await app.services.sessionLibrary.editSession(id, { name: 'Later' });
  overwriteFile(app.fileStore, filePath, readWholeFile(app.fileStore, filePath).fill(0, 2000));
  app.fileStore.deletePath('cache');
  const relaunched = await app.relaunchApp();
  const damagedBackup = await writeBackup(relaunched);
  expect(await restoreBackup(relaunched, intactBackup)).toMatchObject({ repairedCount: 1 });
  expect(await restoreBackup(relaunched, damagedBackup)).toMatchObject({ existingCount: 1 });
  expect(relaunched.services.sessions.listSessions(2)).toMatchObject([
    { name: 'Later', damage: null, sampleCount: 80 },
  ]);
});

const addFiles = (files) => (bytes) => zipSync({ ...unzipSync(bytes), ...files });

function overstateLastSize(bytes) {
  const archive = Buffer.from(bytes);
  archive.writeUInt32LE(900_000_000, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}

test.each([
  ['is truncated', (bytes) => bytes.subarray(0, bytes.length - 30), 'damaged'],
  ['lacks a file', (bytes) => zipSync(unzipSync(bytes, { filter: ({ name }) => !name.endsWith('.SRT') })), 'damaged'],
  ['is another archive', () => zipSync({ 'photo.jpg': new Uint8Array(9) }), 'notBackup'],
  ['is too large', overstateLastSize, 'tooLarge'],
  [
    'is from a later version',
    addFiles({ [MANIFEST_PATH]: strToU8('{"formatVersion":3,"fileCount":0,"sessionIds":[]}') }),
    'newerFormat',
  ],
  ...['../outside', '/etc/passwd', 'sessions/../../x', 'sessions/a/..', 'sessions\\..\\x', 'index.sqlite'].map(
    (path) => [`names ${path}`, addFiles({ [path]: strToU8('x') }), 'unsafePath'],
  ),
])('an archive that %s is refused, and changes nothing', async (_name, changeArchive, code) => {
  const app = await createTestApp();
  const library = describeLibrary(app);
  await expect(restoreBackup(app, changeArchive((await getBackup()).bytes))).rejects.toMatchObject({ code });
  expect(describeLibrary(app)).toEqual(library);
});

test('an archive with any one byte changed is restored whole or not at all', async () => {
  const { bytes, library } = await getBackup();
  const offsets = fc.oneof(fc.nat(bytes.length - 1), fc.integer({ min: bytes.length - 1200, max: bytes.length - 1 }));
  await fc.assert(
    fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
      const app = await createTestApp();
      const emptyLibrary = describeLibrary(app);
      const outcome = await restoreBackup(app, bytes.with(offset, bytes[offset] ^ mask)).catch((error) => error);
      if (outcome instanceof Error) expect(outcome.code).toMatch(/damaged|notBackup|tooLarge|unsafePath/);
      expect(describeLibrary(app)).toEqual(outcome instanceof Error ? emptyLibrary : library);
    }),
    { numRuns: 40 },
  );
});

test('a cancelled restore changes nothing', async () => {
  const app = await createTestApp();
  const library = describeLibrary(app);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: (fraction) => fraction > 0.1 && controller.abort() };
  expect(await restoreBackup(app, (await getBackup()).bytes, options)).toBeNull();
  expect(describeLibrary(app)).toEqual(library);
});

test('after a power loss during a restore, the next launch has all of the backup or none', async () => {
  const { bytes, library } = await getBackup();
  const emptyLibrary = describeLibrary(await createTestApp());
  for (let operationCount = 3, isKilled = true; isKilled; operationCount += 4) {
    const { fileStore, losePower } = createVolatileFileStore();
    const installed = await createTestApp({ fileStore });
    const appProcess = killAtOperation(installed.simulator.platform, operationCount);
    await restoreBackup(await createTestApp(appProcess.ports), bytes).catch(() => undefined);
    isKilled = appProcess.isKilled();
    for (const sql of ['SAVEPOINT killed', 'ROLLBACK']) installed.simulator.platform.database.executeSql(sql);
    losePower();
    expect([emptyLibrary, library]).toContainEqual(describeLibrary(await installed.relaunchApp()));
  }
});
