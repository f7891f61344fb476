import { expect, test } from './support/fixtures';

const EMPTY_TEXT = 'No sessions yet — press REC on the Console.';

const listCueStarts = (srtText) => [...srtText.matchAll(/^(\S+) --> /gm)].map((match) => match[1]);

test('acceptance 1, 2 and 12: from a fresh install to a shared session, and back to none', async ({ app }) => {
  await test.step('acceptance 1: a fresh install has no sessions', async () => {
    await app.pressControl('Sessions');
    await expect(app.getText(EMPTY_TEXT)).toBeVisible();
    await expect(app.screen.getByRole('link')).toHaveCount(0);
    await app.pressControl('Back');
  });

  await test.step('acceptance 2: ten seconds give a shared SRT file of 100 blocks in time order', async () => {
    await expect(app.getText('No GPS fix')).toHaveCount(0);
    await app.pressControl('REC');
    await app.fastForward(10_000);
    const { fileName, text } = await app.shareFile('STOP');
    expect(fileName).toBe('Session 2026-06-14 14.00.SRT');
    const cueStarts = listCueStarts(text);
    expect(cueStarts).toHaveLength(100);
    expect(cueStarts).toEqual([...new Set(cueStarts)].sort());
    expect(text.match(/\[latitude: /g).length).toBeGreaterThan(90);
  });

  await test.step('acceptance 12: Delete removes the record, the file and the cached copy', async () => {
    await app.pressControl('Sessions');
    await app.openSession();
    await expect(app.screen.getByRole('img', { name: 'Track outline' })).toBeVisible();
    await app.pressControl('Delete');
    await app.screen.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(app.getText(EMPTY_TEXT)).toBeVisible();
    const listStoredNames = () => ['sessions', 'cache'].flatMap(devHost.simulator.platform.fileStore.listDirectory);
    expect(await app.evaluate(listStoredNames)).toEqual([]);
    await app.reloadPage();
    await expect(app.getText(EMPTY_TEXT)).toBeVisible();
  });
});

test('acceptance 7: 65 s on Sync log exactly two flashes', async ({ app }) => {
  await app.pressControl('REC');
  await app.pressControl('Sync');
  await expect(app.getText('Next flash in 30 s')).toBeVisible();
  expect(await app.evaluate(() => devHost.simulator.phone.store.getState().brightness)).toBe(1);
  const flash = app.screen.getByRole('img', { name: 'Flash', exact: true });
  for (const delayMs of [30_100, 29_700]) {
    await app.fastForward(delayMs);
    await expect(flash).toBeVisible();
    await app.runFor(300);
    await expect(flash).toBeHidden();
  }
  await app.fastForward(4600);
  await expect(app.screen.getByRole('group', { name: 'Flash count' })).toHaveText('2');
  await app.pressControl('Back');
  const { text } = await app.shareFile('STOP');
  expect(text.match(/flash: 1/g)).toHaveLength(2);
  expect(await app.evaluate(() => devHost.services.sessions.listSessions(1)[0].flashCount)).toBe(2);
  expect(await app.evaluate(() => devHost.simulator.phone.store.getState().brightness)).toBeNull();
});

test('a recording and its name survive reloads', async ({ app }) => {
  await test.step('a reload while recording recovers the session and loses at most one second', async () => {
    await app.pressControl('REC');
    await app.fastForward(5400);
    await app.reloadPage();
    await expect(app.getText('Recording recovered')).toBeVisible();
    await app.pressControl('Open session');
    await app.settleLayout();
    await expect(app.getText('Interrupted')).toBeVisible();
    await expect(app.getControl('Analysis')).toBeHidden();
    expect(listCueStarts((await app.shareFile('Share file')).text).length).toBeGreaterThanOrEqual(44);
  });

  await test.step('a name with quotes, slashes and emoji survives Rename, a reload and Share', async () => {
    const name = `Tom's "wet" ../1/2 🏁`;
    const recordedFile = await app.shareFile('Share file');
    await app.pressControl('Rename');
    await app.screen.getByRole('textbox', { name: 'Name' }).fill(' ');
    await app.pressControl('Save');
    await expect(app.getText('Enter a name.')).toBeVisible();
    await app.screen.getByRole('textbox', { name: 'Name' }).fill(name);
    await app.pressControl('Save');
    await expect(app.screen.getByRole('heading', { name })).toBeVisible();
    await app.reloadPage();
    await expect(app.screen.getByRole('heading', { name })).toBeVisible();
    expect(await app.shareFile('Share file')).toEqual({
      fileName: "Tom's _wet_ .._1_2 🏁.SRT",
      text: recordedFile.text,
    });
  });
});
