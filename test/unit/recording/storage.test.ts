import { expect, test } from 'vitest';

import { createMemoryDatabase } from '../../../dev/node/headlessSimulator';
import { migrateDatabase, MIGRATIONS } from '../../../src/storage/migrations';
import { MAX_LOG_FILE_BYTES } from '../../../src/storage/rollingLog';
import { createTestApp } from '../../support/testApp';

test('a later migration keeps the stored rows, and a failed one changes nothing', async () => {
  const app = await createTestApp();
  const { database } = app.simulator.platform;
  const session = await app.recordSession(1000);
  const addColumn = 'ALTER TABLE sessions ADD COLUMN extra INTEGER DEFAULT 7';
  expect(() => migrateDatabase(database, [...MIGRATIONS, [addColumn, 'invalid']])).toThrow('syntax error');
  expect(app.services.sessions.findSession(session.id)).toEqual(session);
  migrateDatabase(database, [...MIGRATIONS, [addColumn]]);
  expect(app.services.sessions.findSession(session.id)).toEqual({ ...session, extra: 7 });
});

test('a database from a later release is refused', async () => {
  const database = await createMemoryDatabase();
  migrateDatabase(database, [...MIGRATIONS, []]);
  expect(() => migrateDatabase(database)).toThrow(expect.objectContaining({ code: 'newerFormat' }));
});

test('settings persist, and an invalid value changes nothing', async () => {
  const app = await createTestApp();
  app.services.unitSettings.updateValues({ speedUnit: 'mph' });
  expect(() => app.services.unitSettings.updateValues({ speedUnit: 'knots' })).toThrow();
  const { services } = await app.relaunchApp();
  expect(services.unitSettings.store.getState()).toEqual({ speedUnit: 'mph', tempUnit: 'celsius' });
});

test('an unknown stored value gets its default, and the other values are kept', async () => {
  const app = await createTestApp();
  for (const row of [
    ['units', '{"speedUnit":"knots","tempUnit":"fahrenheit"}'],
    ['stream', '{"overlayGauges":["speed","boost","lean"]}'],
    ['timing', '{"minLapMs":'],
    ['rawLog', 'null'],
  ]) {
    app.simulator.platform.database.executeSql('INSERT OR REPLACE INTO settings VALUES (?, ?)', row);
  }
  const { unitSettings, streamSettings, timingSettings } = (await app.relaunchApp()).services;
  expect(unitSettings.store.getState()).toEqual({ speedUnit: 'kmh', tempUnit: 'fahrenheit' });
  expect(streamSettings.store.getState().overlayGauges).toEqual(['speed', 'lean']);
  expect(timingSettings.store.getState().minLapMs).toBe(10_000);
});

test('the shared log is bounded, ends with the latest line and holds no coordinates', async () => {
  const app = await createTestApp();
  for (let index = 0; index < 1000; index++) {
    app.services.logger.error(`${'x'.repeat(500)} ${index}`, new Error('at 48.12510,-2.346515'));
  }
  await app.services.logger.shareLog();
  const text = app.readText(app.sharedItems[0].filePath);
  expect(text.length).toBeLessThan(2 * MAX_LOG_FILE_BYTES + 2000);
  expect(text).toMatch(/ERROR x+ 999: at \[redacted\],\[redacted\]\n$/);
});
