import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildCompleteLapValues } from '../../../src/core/graphics/gauges/lapTimerGauge';
import { paintDisplayList } from '../../../companion/canvas/canvasPainter';
import { createNodeCanvas } from '../../../companion/canvas/nodeCanvas';
import { loadHeadlessRasterizer } from '../../../dev/broadcast/headlessSkia';
import { ENCODER_PRESETS } from '../../../src/core/capture/captureSettings';
import { GAUGE_IDS } from '../../../src/core/graphics/gauges/gauge';
import { createGauges } from '../../../src/core/graphics/gauges/gaugeLayout';

const OPTIONS = {
  speedUnit: 'kmh',
  maxRpm: 14_000,
  redlineRpm: 12_500,
  track: { latitudeDeg: [48, 48.004, 48.003, 48.001, 48], longitudeDeg: [2, 2.002, 2.009, 2.005, 2] },
};
const VALUES = {
  speedKmh: 187.4,
  rpm: 12_930,
  leanDeg: -47.2,
  position: { latitudeDeg: 48.003, longitudeDeg: 2.009 },
  throttlePct: 86.6,
  gear: 4,
  longitudinalG: -0.84,
  finishedLap: null,
  lapIndex: 12,
  lapElapsedMs: 43_400,
  lastLapMs: 91_240,
  bestLapMs: 90_870,
  deltaMs: -640,
};

function readTexts(values, options = OPTIONS) {
  const gauges = createGauges(ENCODER_PRESETS['720p'], GAUGE_IDS, options);
  return Object.fromEntries(
    gauges.map(({ id, buildDynamicLayer }) => [id, buildDynamicLayer(values).flatMap(({ text }) => text ?? [])]),
  );
}

function areOverlapping(a, b) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

test('each gauge shows its value, in the chosen unit', () => {
  expect(readTexts(VALUES, { ...OPTIONS, speedUnit: 'mph' })).toEqual({
    speed: ['116'],
    rpm: ['12930'],
    lean: ['47°'],
    lapTimer: ['12', '0:43.4', '1:31.24', '1:30.87'],
    delta: ['−0.64'],
    map: [],
    throttle: ['87%'],
    gear: ['4'],
    acceleration: ['−0.8 g'],
  });
});

test("a finished lap's time is held below the running time, and replaces it when no lap is running", () => {
  const values = { ...VALUES, finishedLap: { index: 11, durationMs: 90_870, isBest: true } };
  expect(readTexts(values).lapTimer).toEqual(['12', '0:43.4', 'LAP 11  BEST', '1:30.87']);
  expect(readTexts({ ...values, lapElapsedMs: null }).lapTimer.slice(0, 2)).toEqual(['11', '1:30.87']);
});

test('an absent value is a dash, and zero is a number', () => {
  const absentValues = Object.fromEntries(Object.keys(VALUES).map((name) => [name, null]));
  const texts = readTexts(absentValues, { ...OPTIONS, track: { latitudeDeg: [], longitudeDeg: [] } });
  expect(Object.values(texts).flat()).toEqual(Array(11).fill('–'));
  expect(readTexts({ ...VALUES, speedKmh: 0, rpm: 0, gear: 0, leanDeg: -0.2, deltaMs: -2 })).toMatchObject({
    speed: ['0'],
    rpm: ['0'],
    gear: ['N'],
    lean: ['0°'],
    delta: ['+0.00'],
  });
});

test('in any frame, the gauges are on even pixels, inside it, apart and clear of its center', () => {
  const sideArbitrary = fc.integer({ min: 240, max: 5400 });
  fc.assert(
    fc.property(sideArbitrary, sideArbitrary, (width, height) => {
      const center = { x: width / 4, y: height * 0.3, width: width / 2, height: height * 0.4 };
      const rects = createGauges({ width, height }, GAUGE_IDS, OPTIONS).map(({ bounds }) => bounds);
      for (const rect of rects) {
        expect(Object.values(rect).every((value) => value > 0 && value % 2 === 0)).toBe(true);
        expect(rect.x + rect.width < width && rect.y + rect.height < height).toBe(true);
        expect([center, ...rects].filter((other) => areOverlapping(rect, other))).toEqual([rect]);
      }
    }),
  );
});

test('extreme values paint nothing outside a gauge', () => {
  const values = {
    speedKmh: 399,
    rpm: 30_000,
    leanDeg: 120,
    position: { latitudeDeg: 49, longitudeDeg: 1 },
    throttlePct: 140,
    gear: 10,
    longitudinalG: -40,
    finishedLap: { index: 187, durationMs: 3_599_000, isBest: true },
    lapIndex: 188,
    lapElapsedMs: 8 * 3_600_000,
    lastLapMs: 3_599_000,
    bestLapMs: 3_599_000,
    deltaMs: 900_000,
  };
  const gauges = createGauges(ENCODER_PRESETS['1080p'], GAUGE_IDS, { ...OPTIONS, maxRpm: 25_000 });
  for (const { id, bounds, staticLayer, buildDynamicLayer } of gauges) {
    const canvas = createNodeCanvas({ width: bounds.width + 40, height: bounds.height + 40 });
    const context = canvas.getContext('2d');
    context.translate(20, 20);
    paintDisplayList(context, [...staticLayer, ...buildDynamicLayer(values)]);
    context.clearRect(0, 0, bounds.width, bounds.height);
    expect(canvas.data().some(Boolean), id).toBe(false);
  }
});

test.each(['480p', '1080p'])('Skia and Canvas 2D paint matching pictures at %s', async (resolution) => {
  const rasterizer = await loadHeadlessRasterizer();
  for (const gauge of createGauges(ENCODER_PRESETS[resolution], GAUGE_IDS, OPTIONS)) {
    const surface = rasterizer.createSurface(gauge.bounds);
    surface.setStaticLayer(gauge.staticLayer);
    // No pixel of an earlier picture may remain.
    surface.renderPixels([{ kind: 'rect', ...gauge.bounds, x: 0, y: 0, color: '#00FF00' }]);
    const skiaPixels = surface.renderPixels(gauge.buildDynamicLayer(VALUES));
    surface.dispose();
    const canvas = createNodeCanvas(gauge.bounds);
    paintDisplayList(canvas.getContext('2d'), [...gauge.staticLayer, ...gauge.buildDynamicLayer(VALUES)]);
    const canvasPixels = canvas.data();

    const differentBytes = skiaPixels.filter((value, index) => Math.abs(value - canvasPixels[index]) > 32);
    expect(skiaPixels.includes(255), gauge.id).toBe(true);
    expect.soft(differentBytes.length / skiaPixels.length, gauge.id).toBeLessThan(0.02);
  }
});

test('the lap timer shows an uncertain lap in tenths, with a tilde', () => {
  const laps = [
    { index: 1, startMs: 0, durationMs: 60_120, uncertaintyMs: 100, kind: 'timed' },
    { index: 2, startMs: 60_120, durationMs: 61_260, uncertaintyMs: 500, kind: 'timed' },
  ];
  const [{ buildDynamicLayer }] = createGauges({ width: 1920, height: 1080 }, ['lapTimer'], {});
  const listTexts = (timeMs) =>
    buildDynamicLayer({ ...VALUES, ...buildCompleteLapValues(laps, timeMs) }).map(({ text }) => text);
  expect(listTexts(122_000)).toContain('~1:01.3');
  expect(listTexts(130_000).slice(-2)).toEqual(['~1:01.3', '1:00.12']);
});
