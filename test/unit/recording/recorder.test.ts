import { describe, expect, test } from 'vitest';

import { createMemoryDatabase } from '../../../dev/node/headlessSimulator';
import { buildSharedFileName } from '../../../src/core/recording/sessionFiles';
import { createTestApp, parseSrt } from '../../support/testApp';

/** The app's timers never fire, as on Android in the background. The simulator's still do. */
const stopAppTimers = (platform) => ({ ...platform, clock: { ...platform.clock, setTimer: () => () => undefined } });

describe('recorder', () => {
  test('writes one block per 100 ms, and indexes what the file holds', async () => {
    const app = await createTestApp();
    const session = await app.recordSession(10_000);
    const text = app.readText(session.filePath);
    expect([...parseSrt(text).timeMs]).toEqual(Array.from({ length: 100 }, (_, index) => index * 100));
    expect(session).toMatchObject({
      state: 'finished',
      sampleCount: 100,
      durationMs: 10_000,
      fileSizeBytes: text.length,
    });
  });

  test('fixes keep their own times despite latency, jitter and a wall-clock step', async () => {
    const app = await createTestApp();
    app.clock.setTimer(() => app.clock.stepWallClock(-3_600_000), 4100);
    const { fixes, timeMs } = (await app.services.sessionLibrary.loadSession((await app.recordSession(10_000)).id)).log;
    expect([...fixes.timeMs]).toEqual(Array.from({ length: 10 }, (_, index) => index * 1000));
    expect(timeMs).toHaveLength(100);
  });

  test('in the background, fixes drive the sampler without timers', async () => {
    const app = await createTestApp({}, stopAppTimers);
    app.services.recorder.startRecording();
    app.simulator.phone.lifecycle.setState({ isForeground: false });
    await app.clock.runFor(30_500);
    const log = parseSrt(app.readText(app.services.recorder.store.getState().recording.session.filePath));
    expect(log.timeMs.length).toBeGreaterThanOrEqual(300);
    expect(log.fixes.timeMs.length).toBeGreaterThanOrEqual(30);
  });

  test('omits a position one second after the last fix', async () => {
    const app = await createTestApp();
    app.clock.setTimer(() => app.simulator.location.store.setState({ hasFix: false }), 2500);
    const blocks = app.readText((await app.recordSession(5000)).filePath).split('\n\n');
    expect(blocks[31]).toContain('latitude');
    expect(blocks.slice(34).join()).not.toMatch(/latitude|speed/);
  });

  test('stores manual laps to the millisecond, including one begun before REC and two closed at STOP', async () => {
    const { services, clock, readText } = await createTestApp();
    services.lapTimer.pressButton('start');
    await clock.runFor(5000);
    services.recorder.startRecording();
    for (const durationMs of [10_037, 12_063]) {
      await clock.runFor(durationMs);
      services.lapTimer.pressButton('lap');
    }
    services.lapTimer.pressButton('finish');
    const { id, filePath } = await services.recorder.stopRecording();
    const { laps } = parseSrt(readText(filePath));
    expect(laps).toMatchObject([
      { startMs: -5000, durationMs: 15_037, kind: 'timed' },
      { startMs: 10_037, durationMs: 12_063, kind: 'timed' },
      { startMs: 22_100, durationMs: 0, kind: 'partial' },
    ]);
    expect(services.sessions.listLaps(id)).toEqual(laps);
    expect(services.sessions.findSession(id).bestLapMs).toBe(12_063);
  });

  test.each([
    [1049, 1000],
    [1051, 1100],
  ])('a flash at %i ms marks the block at %i ms', async (onsetMs, expectedBlockMs) => {
    const app = await createTestApp();
    app.clock.setTimer(app.services.recorder.markFlash, onsetMs);
    const blocks = app.readText((await app.recordSession(2000)).filePath).split('\n\n');
    expect(blocks.findIndex((block) => block.includes(`[flash: 1] [flash_ms: ${onsetMs}]`)) * 100).toBe(
      expectedBlockMs,
    );
  });

  test('refuses to start below 50 MB and stores nothing', async () => {
    const { services, simulator } = await createTestApp();
    simulator.storage.store.setState({ level: 'low' });
    expect(services.recorder.startRecording).toThrow(expect.objectContaining({ code: 'insufficientStorage' }));
    expect(services.sessions.listSessions(1)).toEqual([]);
  });

  test('a full disk fails the session, and the row agrees with the partial file', async () => {
    const { services, simulator, clock, readText } = await createTestApp();
    services.recorder.startRecording();
    await clock.runFor(3200);
    simulator.storage.store.setState({ level: 'full' });
    await clock.runFor(1000);
    await expect.poll(() => services.sessions.listSessions(1)[0].sampleCount).toBeGreaterThan(0);
    const [session] = services.sessions.listSessions(1);
    expect(session).toMatchObject({ state: 'failed', sampleCount: parseSrt(readText(session.filePath)).timeMs.length });
    expect(session.sampleCount).toBeGreaterThanOrEqual(30);
    expect(simulator.location.getWatcherCount()).toBe(0);
  });

  test('two recordings in one second get separate files', async () => {
    const app = await createTestApp();
    const sessions = [await app.recordSession(200), await app.recordSession(300)];
    expect(sessions.map(({ filePath }) => parseSrt(app.readText(filePath)).timeMs.length)).toEqual([2, 3]);
  });
});

describe('recovery', () => {
  test.each([1001, 7499, 7500, 7501, 20_250])('a kill at %i ms loses at most one second', async (killMs) => {
    const app = await createTestApp();
    app.services.recorder.startRecording();
    await app.clock.runFor(killMs);
    const { services } = await app.relaunchApp();
    const [session] = services.sessions.listSessions(2);
    expect(await services.recoveredSessionIds).toEqual([session.id]);
    expect(session.state).toBe('failed');
    expect(killMs - session.durationMs).toBeLessThanOrEqual(1000);
    expect(await (await app.relaunchApp()).services.recoveredSessionIds).toEqual([]);
  });

  test('a recording made while the database fails is indexed at the next launch', async () => {
    let isFailing = false;
    const app = await createTestApp({}, ({ database, ...platform }) => ({
      ...platform,
      database: { executeSql: (sql, parameters) => database.executeSql(isFailing ? 'invalid' : sql, parameters) },
    }));
    isFailing = true;
    app.services.recorder.startRecording();
    await app.clock.runFor(2000);
    expect(parseSrt(await app.shareText(await app.services.recorder.stopRecording())).timeMs).toHaveLength(20);
    expect((await app.relaunchApp()).services.sessions.listSessions(2)).toMatchObject([{ sampleCount: 20 }]);
  });

  test('a lost database is rebuilt from the files', async () => {
    const app = await createTestApp();
    const session = await app.recordSession(3000);
    const { services } = await app.relaunchApp({ database: await createMemoryDatabase() });
    expect(services.sessions.listSessions(2)).toEqual([session]);
  });
});

test.each([
  ['../../etc/passwd', '_.._etc_passwd.SRT'],
  ['-rf 100% #1', 'rf 100_ _1.SRT'],
  ['...', 'Session.SRT'],
  ['Nürburgring 🏁', 'Nürburgring 🏁.SRT'],
])('the shared file of %j is named %j', (sessionName, expectedName) => {
  expect(buildSharedFileName(sessionName, '.SRT')).toBe(expectedName);
});
