import { expect, test } from 'vitest';

import { connectFastAdapter } from '../../../dev/devices/deviceFakes';
import { generateRide } from '../../../dev/ride/generateRide';
import { createErrorMeter } from '../../../dev/ride/trajectoryErrors';
import { GOOD_PHONE_DELIVERY } from '../../../dev/simulator/fakeLocation';
import { createTestApp, parseSrt } from '../../support/testApp';

test('a recording has an estimate for each block, and its gears are shown live in the next one', async () => {
  const { ride } = generateRide({ lapCount: 1 });
  const app = await createTestApp({ ride, gpsDelivery: GOOD_PHONE_DELIVERY });
  connectFastAdapter(app.services);
  app.simulator.player.startRide();
  const session = await app.recordSession(90_000);
  const [liveText, sharedText] = [app.readText(session.filePath), await app.shareText(session)];
  for (const [text, maxErrorKmh] of [
    [liveText, 5],
    [sharedText, 1.5],
  ]) {
    const log = parseSrt(text);
    expect(new Set(text.match(/fix_age_ms: \d+/g))).toEqual(new Set(['fix_age_ms: 0']));
    expect(log.fixes.timeMs.length).toBeGreaterThan(800);
    expect(createErrorMeter(ride)(log, log.fixes).speedKmh).toBeLessThan(maxErrorKmh);
  }
  expect([liveText, sharedText].map((text) => [text.includes('[ax: '), text.includes('[gear: 2]')])).toEqual([
    [true, false],
    [false, true],
  ]);
  expect(app.readText((await app.recordSession(30_000)).filePath)).toContain('[gear: 2]');
});
