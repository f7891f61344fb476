import { createCanvas, loadImage } from '@napi-rs/canvas';

import { readSyncCodes } from '../../companion/align/codeReader';
import { createSrtReader } from '../../src/core/formats/srt/srtReader';
import { expect, test, VIEWPORTS } from './support/fixtures';

/** Reads the screen at a width of 300 pixels, as in footage. */
async function filmScreen(page) {
  const image = await loadImage(await page.screenshot());
  const size = { width: 300, height: Math.round((300 * image.height) / image.width) };
  const canvas = createCanvas(size.width, size.height);
  canvas.getContext('2d').drawImage(image, 0, 0, size.width, size.height);
  const luma = canvas.data().filter((_, index) => index % 4 === 1);
  return {
    codes: await readSyncCodes(luma, size),
    brightFraction: luma.filter((value) => value > 127).length / luma.length,
  };
}

test("the Sync screen's code names the recording and its time, and is hidden around a flash", async ({ app, page }) => {
  await app.pressControl('REC');
  await app.pressControl('Sync');
  const filmedCodes = [];
  for (const viewport of [VIEWPORTS.smallPortrait, VIEWPORTS.smallLandscape, VIEWPORTS.landscape, VIEWPORTS.portrait]) {
    await page.setViewportSize(viewport);
    await app.settleLayout();
    await app.settleLayout();
    const { codes, brightFraction } = await filmScreen(page);
    expect(codes).toHaveLength(1);
    expect(brightFraction).toBeLessThan(0.2);
    filmedCodes.push(codes[0]);
  }

  await app.fastForward(29_150 - 1600);
  expect((await filmScreen(page)).codes).toMatchObject([{ elapsedMs: 29_100 }]);
  for (const delayMs of [100, 1500]) {
    await app.runFor(delayMs);
    expect((await filmScreen(page)).codes).toEqual([]);
  }
  await app.runFor(100);
  expect((await filmScreen(page)).codes).toMatchObject([{ elapsedMs: 30_800 }]);

  await app.pressControl('Back');
  const reader = createSrtReader();
  reader.pushChunk(Buffer.from((await app.shareFile('STOP')).text));
  expect(filmedCodes[0].startEpochMs).toBe(reader.finishLog().startEpochMs);
});
