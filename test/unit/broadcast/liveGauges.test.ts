import { expect, test, vi } from 'vitest';

import { createLiveMap } from '../../../src/core/capture/liveMap';
import { createLocalProjection } from '../../../src/core/telemetry/geodesy';
import { createStreamingApp } from './streamingApp';

const { getGeoPoint } = createLocalProjection({ latitudeDeg: 48, longitudeDeg: 2 });
const createFix = (second, eastM, northM) => ({ ...getGeoPoint(eastM, northM), timeMs: second * 1000, accuracyM: 5 });

test('the gauges follow the values, the units, the chosen gauges and the vehicle', async () => {
  const app = await createStreamingApp();
  const { lapTimer, sampler, streamSettings, unitSettings, vehicles } = app.services;
  await app.startBroadcast();
  expect(['rpm', 'throttle', 'gear', 'delta'].filter((id) => app.getEncoder().overlays.has(id))).toEqual([]);
  lapTimer.pressButton('start');
  await app.clock.runFor(12_000);
  lapTimer.pressButton('lap');
  sampler.setChannel('rpm', 9850);
  unitSettings.updateValues({ speedUnit: 'mph' });
  await app.clock.runFor(500);
  expect(app.readGaugeTexts('lapTimer').slice(-4)).toEqual(['2', '0:00.5', 'LAP 1  BEST', '0:12.00']);
  expect(app.readGaugeTexts('rpm').at(-1)).toBe('9850');
  expect(app.readGaugeTexts('speed')).toContain('mph');
  await app.clock.runFor(4000);
  expect(app.readGaugeTexts('lapTimer').slice(-4)).toEqual(['2', '0:04.5', '0:12.00', '0:12.00']);
  expect(app.readGaugeTexts('rpm').at(-1)).toBe('–');

  const speedY = app.getEncoder().overlays.get('speed').y;
  streamSettings.updateValues({ overlayGauges: ['speed', 'lean'] });
  vehicles.updateVehicle(vehicles.getActiveVehicle().id, { kind: 'kart' });
  await app.clock.runFor(100);
  expect([...app.getEncoder().overlays.keys()]).toEqual(['speed']);
  expect(app.getEncoder().overlays.get('speed').y).toBeGreaterThan(speedY);
});

test('static layers are painted once, and only changed gauges are sent', async () => {
  const app = await createStreamingApp();
  await app.startBroadcast();
  await app.clock.runFor(3000);
  app.onStaticLayer.mockClear();
  app.publisher.setOverlayBitmap.mockClear();
  app.services.lapTimer.pressButton('start');
  await app.clock.runFor(3000);
  expect(app.publisher.setOverlayBitmap.mock.calls.map(([id]) => id)).toEqual(Array(30).fill('lapTimer'));
  expect(app.onStaticLayer).not.toHaveBeenCalled();
});

test('a stream without REC requests location, times laps and completes its map, which Retry keeps', async () => {
  const app = await createStreamingApp();
  const requestPermission = vi.spyOn(app.simulator.platform.location, 'requestPermission');
  await app.startBroadcast();
  app.simulator.player.startRide();
  expect(requestPermission).toHaveBeenCalledOnce();
  await app.clock.runFor(20_000);
  const pointCount = app.readGauge('map')[0].points.length;
  await app.clock.runFor(20_000);
  expect(app.readGauge('map')[0].points.length).toBeGreaterThan(pointCount + 20);

  await app.clock.runFor(170_000);
  app.onStaticLayer.mockClear();
  await app.clock.runFor(5000);
  expect(app.onStaticLayer).not.toHaveBeenCalled();
  expect(app.readGaugeTexts('delta').at(-1)).toMatch(/^[+−]\d\.\d\d$/);
  expect(app.readGaugeTexts('lapTimer')).not.toContain('–');

  const { points } = app.readGauge('map')[0];
  await app.runWith({ isNetworkLost: true }, 61_000);
  await app.runWith({ isNetworkLost: false }, 0);
  await app.startBroadcast();
  await app.clock.runFor(2000);
  expect(app.readGauge('map')[0].points).toEqual(points);
});

test('the first lap that ends where it began replaces the path, which then no longer changes', () => {
  const updateMap = createLiveMap();
  const createCircleFix = (second) =>
    createFix(second, 300 * Math.cos((second * Math.PI) / 30), 300 * Math.sin((second * Math.PI) / 30));
  for (let second = 0; second < 70; second++) updateMap(createCircleFix(second), undefined);
  expect(updateMap(null, { kind: 'timed', startMs: 10_000, durationMs: 30_000 }).latitudeDeg).toHaveLength(70);
  const lap = { kind: 'timed', startMs: 10_000, durationMs: 60_000 };
  const track = updateMap(null, lap);
  expect(track.latitudeDeg).toHaveLength(61);
  expect(updateMap(createCircleFix(75), lap)).toBe(track);
});

test('a long ride without laps keeps a bounded path, and an inaccurate fix is not drawn', () => {
  const updateMap = createLiveMap();
  for (let index = 0; index <= 3000; index++) updateMap(createFix(index / 10, 0, index * 10), undefined);
  const { latitudeDeg } = updateMap({ ...createFix(302, 0, -5000), accuracyM: 500 }, undefined);
  expect(latitudeDeg.length).toBeLessThanOrEqual(2000);
  expect(latitudeDeg[0]).toBe(48);
  expect(latitudeDeg.at(-1)).toBeCloseTo(getGeoPoint(0, 30_000).latitudeDeg, 3);
});
