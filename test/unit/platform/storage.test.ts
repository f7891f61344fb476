import fc from 'fast-check';
import { fileURLToPath } from 'node:url';
import initSqlJs from 'sql.js';
import { describe, expect, test } from 'vitest';

import { createSqlJsDatabase } from '../../../dev/simulator/sqlJsDatabase';
import { buildSharedFileName } from '../../../src/core/recording/sessionFiles';
import { convertUriToPath, resolveFileUri } from '../../../src/platform/storage/fileUris';
import { DATABASE_FILE_NAME, openIntactDatabase } from '../../../src/storage/intactDatabase';
import { migrateDatabase } from '../../../src/storage/migrations';
import { createTestApp } from '../../support/testApp';

describe('file URIs', () => {
  const roots = { dataUri: 'file:///app/files/trackside/', cacheUri: 'file:///app/os%20cache/' };

  test('only paths under cache/ map to the directory that the share sheet can read', () => {
    expect(resolveFileUri(roots, 'cache/log.txt')).toBe('file:///app/os%20cache/cache/log.txt');
    expect(resolveFileUri(roots, 'cached/a.SRT')).toBe('file:///app/files/trackside/cached/a.SRT');
  });

  test('any session name gives a URI that java.net.URI accepts and that decodes to the same file', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (sessionName) => {
      const filePath = `cache/${buildSharedFileName(sessionName, '.SRT')}`;
      const uri = resolveFileUri(roots, filePath);
      expect(uri).toMatch(/^file:\/\/([\w/.!~*'()-]|%[0-9A-F]{2})+$/);
      expect(fileURLToPath(uri)).toBe(`/app/os cache/${filePath}`);
      expect(convertUriToPath(uri)).toBe(`/app/os cache/${filePath}`);
    });
    fc.assert(property, { examples: [[`Rider's "best" [wet] 100% 🏍️ a/b`]] });
  });
});

describe('opening the database', async () => {
  const { Database } = await initSqlJs();

  async function createFixture(damageFile) {
    const app = await createTestApp();
    const original = new Database();
    migrateDatabase(createSqlJsDatabase(original));
    const bytes = original.export();
    damageFile(bytes);
    const writer = app.fileStore.openWriter(DATABASE_FILE_NAME);
    writer.writeBytes(bytes);
    writer.close();
    function openConnection() {
      const database = new Database(app.fileStore.getFileSize(DATABASE_FILE_NAME) === null ? undefined : bytes);
      return { ...createSqlJsDatabase(database), close: () => database.close() };
    }
    const wasRenamed = () => app.fileStore.getFileSize(`${DATABASE_FILE_NAME}.corrupt`) === bytes.length;
    return { app, openConnection, wasRenamed };
  }

  test.each([
    ['header', (bytes) => bytes.fill(0xff, 0, 100)],
    ['schema page', (bytes) => bytes.fill(0xff, 100, 4096)],
    ['table page', (image) => image.fill(0xff, 4096, 8192)],
  ])('a file with a damaged %s is renamed, and the sessions are indexed again', async (_part, damageFile) => {
    const { app, openConnection, wasRenamed } = await createFixture(damageFile);
    const { id, sampleCount } = await app.recordSession(2000);
    const { services } = await app.relaunchApp({ database: openIntactDatabase(app.fileStore, openConnection) });
    expect(wasRenamed()).toBe(true);
    expect(services.sessions.findSession(id)).toMatchObject({ sampleCount, state: 'finished' });
  });

  test('an intact file is kept, also when the check fails for another reason', async () => {
    const { app, openConnection, wasRenamed } = await createFixture(() => {});
    openIntactDatabase(app.fileStore, openConnection);
    openIntactDatabase(app.fileStore, () => ({
      ...openConnection(),
      executeSql() {
        throw new Error('database or disk is full');
      },
    }));
    expect(wasRenamed()).toBe(false);
  });
});
