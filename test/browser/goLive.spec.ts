import { DESKTOP_VIEWPORT, expect, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

const INGEST_URL = 'rtmps://ingest.example/live';
const STREAM_KEY = 'abcd-efgh-1234';

const getField = (app, label) => app.screen.getByLabel(label, { exact: true });
const getStreamState = (app) => app.screen.getByRole('status', { name: 'Stream state' });

async function pressAndConnect(app, controlName) {
  await app.pressControl(controlName);
  await expect(app.getControl('Stop')).toBeVisible();
  await app.runFor(600);
}

/** Runs in the page. The gauges whose rectangle in the preview has both a dark panel and white text. */
function listVisibleGauges() {
  const context = document.querySelector('[aria-label="Stream preview"] canvas').getContext('2d');
  const { overlays } = devHost.simulator.broadcast.publisher.encoder.getState();
  return [...overlays].flatMap(([gaugeId, { x, y, width, height }]) => {
    const greens = context.getImageData(x, y, width, height).data.filter((_, index) => index % 4 === 1);
    const isVisible = greens.filter((value) => value < 50).length > greens.length / 3 && greens.includes(255);
    return isVisible ? [gaugeId] : [];
  });
}

test('acceptance 10 and 11: a stream shows its gauges, and 60 s of network loss end it but not the recording', async ({
  app,
}) => {
  await app.pressControl('REC');
  await app.pressControl('Go Live');
  await app.pressControl('Start');
  await expect(app.getText(/^Enter the ingest URL/)).toBeVisible();
  await expect(app.getText(/^Enter the stream key/)).toBeVisible();
  await getField(app, 'Ingest URL').fill(` ${INGEST_URL}/${STREAM_KEY}/ `);
  await expect(getField(app, 'Ingest URL')).toHaveValue(INGEST_URL);
  await expect(getField(app, 'Stream key')).toHaveValue(STREAM_KEY);
  await expect(getField(app, 'Stream key')).toHaveAttribute('type', 'password');
  await expect(app.screen.getByRole('radio', { name: '720p' })).toBeChecked();
  await expect(app.getControl('Share')).toBeDisabled();

  await pressAndConnect(app, 'Start');
  await app.fastForward(2400);
  await expect(getStreamState(app)).toHaveText('Live');
  await expect(app.screen.getByRole('group', { name: 'Bitrate' })).toContainText('3.1 Mbps');
  await expect(app.screen.getByRole('group', { name: 'Elapsed' })).toContainText('0:02');
  expect(await app.evaluate(listVisibleGauges)).toEqual(expect.arrayContaining(['speed', 'lapTimer', 'lean']));
  await getField(app, 'Watch link').fill('https://watch.example/rider');
  await app.pressControl('Share');
  await app.runFor(100);
  await expect(app.getText('Shared: https://watch.example/rider')).toBeVisible();

  await app.pressControl('Back');
  await app.pressControl('Mute');
  await expect(app.getControl('Go Live')).toHaveText('Live0:02Muted');
  await expect(app.panel.getByText(/audio muted/)).toBeVisible();
  await app.panel.getByLabel('Network loss').check();
  await app.fastForward(59_000);
  await expect(app.getControl('Go Live')).toHaveText('Reconnecting');
  await app.fastForward(2000);
  await expect(app.getControl('Go Live')).toHaveText('Stream error');
  await app.fastForward(29_000);
  expect((await app.shareFile('STOP')).text.match(/FrameCnt/g)).toHaveLength(931);

  await app.panel.getByLabel('Network loss').uncheck();
  await app.pressControl('Go Live');
  await pressAndConnect(app, 'Retry');
  await expect(getStreamState(app)).toHaveText('Live');
  await app.pressControl('Stop');
  await expect(getStreamState(app)).toHaveText('Stream ended');
});

test('a refused key, a weak connection and an unplugged USB camera are each explained', async ({ app }) => {
  const usbOption = app.screen.getByRole('radio', { name: 'USB camera' });
  await app.pressControl('Go Live');
  await getField(app, 'Ingest URL').pressSequentially(INGEST_URL);
  await getField(app, 'Stream key').fill(STREAM_KEY);
  await expect(usbOption).toHaveCount(0);
  await app.panel.getByLabel('USB camera plugged in').check();
  await usbOption.click();
  await app.panel.getByLabel('Refused key').check();
  await pressAndConnect(app, 'Start');
  await expect(app.getText('Stream key rejected')).toBeVisible();

  await app.panel.getByLabel('Refused key').uncheck();
  await pressAndConnect(app, 'Retry');
  await app.panel.getByLabel('Weak connection').check();
  await app.fastForward(6000);
  await expect(app.getText('Weak connection')).toBeVisible();
  await app.panel.getByLabel('Weak connection').uncheck();
  await app.fastForward(25_000);
  await expect(app.getText('Weak connection')).toHaveCount(0);
  await expect(app.panel.getByText('720p at 3000 kbps; video usb')).toBeVisible();

  await app.panel.getByLabel('USB camera plugged in').uncheck();
  await expect(app.getText('USB camera unplugged: using the phone camera')).toBeVisible();
  await expect(app.panel.getByText('video back')).toBeVisible();
  await expect(getStreamState(app)).toHaveText('Live');
});

async function fillDestination(app) {
  await app.pressControl('Go Live');
  await getField(app, 'Ingest URL').fill(`${INGEST_URL}/${STREAM_KEY}`);
}

test('Retry after a failed Preview only previews, and a double tap on Start, Retry or Stop acts once', async ({
  app,
}) => {
  async function doubleTap(controlName) {
    await app.runFor(500);
    await app.getControl(controlName).dblclick({ delay: 30 });
    await app.runFor(600);
  }
  await fillDestination(app);
  await app.panel.getByLabel('Another app has the camera').check();
  await app.pressControl('Preview');
  await expect(app.getText('The camera did not start')).toBeVisible();
  await app.panel.getByLabel('Another app has the camera').uncheck();
  await doubleTap('Retry');
  await expect(app.getControl('Close preview')).toBeVisible();
  await expect(getStreamState(app)).toHaveText('Not live');

  await app.panel.getByLabel('Refused key').check();
  await doubleTap('Start');
  await expect(app.getText('Stream key rejected')).toBeVisible();
  await app.panel.getByLabel('Refused key').uncheck();
  await doubleTap('Retry');
  await expect(getStreamState(app)).toHaveText('Live');
  await doubleTap('Stop');
  await expect(getStreamState(app)).toHaveText('Stream ended');
});

test('a URL with an instance keeps the key, an invalid link does not block Start, and only a sending stream reads Live', async ({
  app,
}) => {
  await fillDestination(app);
  await getField(app, 'Ingest URL').fill('rtmp://ingest.example/app/instance');
  await app.pressControl('Keep my key');
  await expect(getField(app, 'Ingest URL')).toHaveValue('rtmp://ingest.example/app/instance');
  await expect(getField(app, 'Stream key')).toHaveValue(STREAM_KEY);
  await getField(app, 'Watch link').fill('my channel');
  await pressAndConnect(app, 'Start');
  await expect(getStreamState(app)).toHaveText('Live');
  await expect(app.getText('The new watch link is not valid')).toBeInViewport();

  await app.panel.getByLabel('Another app has the camera').check();
  await expect(getStreamState(app)).toHaveText('Paused');
  await app.pressControl('Back');
  await expect(app.getControl('Go Live')).toHaveText('Paused');
  await app.pressControl('Settings');
  await expect(app.getText(/^Paused$/)).toBeVisible();
  await app.panel.getByLabel('Network loss').check();
  await expect(app.getText(/^Reconnecting$/)).toBeVisible();
});
