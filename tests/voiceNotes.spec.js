const { expect, test } = require('./support/fixtures');
const { createJpegFile } = require('./support/testImages');

let houseId;

const findEntry = (app) => app.callService('findDiaryEntry', { houseId });
const getSlider = (app, number) => app.getControl('slider', `Position in voice note ${number}`);

async function recordFor(app, durationSec) {
  await app.pressButton('Record a voice note');
  await expect
    .poll(async () => Number((await app.content.getByRole('timer').textContent()).slice(2, 4)))
    .toBeGreaterThanOrEqual(durationSec);
}

async function saveEntry(app) {
  await app.pressButton('Save');
  await expect(app.getButton('Add expense')).toBeVisible();
  return findEntry(app);
}

test.beforeEach(async ({ app }) => {
  houseId = (await app.callService('createHouse', { name: 'Plot 27' })).id;
  await app.pressButton(/Plot 27/);
  await app.pressButton('Add diary entry');
});

test('Save keeps a running recording, which then plays, pauses, seeks and ends', async ({ app }) => {
  await recordFor(app, 6);
  const [{ durationSec, waveform }] = (await saveEntry(app)).voiceNotes;
  expect(waveform).toMatch(/[1-9]/);

  await app.navigate('DiaryList', { houseId });
  const slider = getSlider(app, 1);
  await app.pressButton('Play voice note 1');
  await expect(slider).toHaveAttribute('aria-valuenow', /[1-9]/);
  await app.pressButton('Pause voice note 1');
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: (width * (durationSec - 1.5)) / durationSec, y: height / 2 } });
  await expect(slider).toHaveAttribute('aria-valuenow', String(durationSec - 2));
  await app.pressButton('Play voice note 1');
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await expect(app.getButton('Play voice note 1')).toBeVisible();
});

test('a recording is kept at 5 minutes, in the background and on Cancel, and can be deleted', async ({ app, page }) => {
  await recordFor(app, 1);
  await app.setDevice({ monotonicOffsetMs: 240_000 });
  await expect(page.getByRole('timer')).toHaveText(/^4:\d\d \/ 5:00$/);
  await app.setDevice({ monotonicOffsetMs: 300_000 });
  await expect(getSlider(app, 1)).toHaveAttribute('aria-valuemax', '300');

  await recordFor(app, 1);
  await app.backgroundApp(20_000);
  await expect(getSlider(app, 2)).toBeVisible();

  await recordFor(app, 1);
  await app.pressButton('Cancel');
  await app.pressButton('Keep editing');
  await app.pressButton('Delete voice note 3');
  await app.pressButton('Delete');
  await expect(getSlider(app, 3)).toBeHidden();
  expect((await saveEntry(app)).voiceNotes).toHaveLength(2);
});

test('a reload on the next day gives back the date, text, photo and recording', async ({ app, page }) => {
  await app.fillInput('Work done', 'பூச்சு வேலை');
  await app.pressButton('Add site photo');
  await app.chooseFiles('Take a photo', [await createJpegFile(page)]);
  await recordFor(app, 3);
  await app.pressButton('Stop recording');
  await expect(app.getButton('Record a voice note')).toBeVisible();
  await app.backgroundApp(24 * 60 * 60 * 1000);
  await app.reload();

  await expect(app.getInput('Work done')).toHaveValue('பூச்சு வேலை');
  await app.pressButton('Play voice note 1');
  await expect(getSlider(app, 1)).toHaveAttribute('aria-valuenow', /[1-9]/);
  await app.pressButton('Save');
  await expect.poll(() => findEntry(app)).toMatchObject({ date: '2027-01-07', voiceNoteCount: 1 });
  expect((await app.callService('listPhotos', { houseId })).rows).toMatchObject([{ date: '2027-01-07' }]);
});

test('a recording that meets a full disk is kept for another try', async ({ app, page }) => {
  await recordFor(app, 1);
  await page.evaluate(() => {
    const { files } = window.plinthbook.adapters;
    const { copy } = files;
    files.copy = async () => {
      files.copy = copy;
      throw new Error('ENOSPC');
    };
  });
  await app.pressButton('Stop recording');
  await expect(app.dialog).toContainText('out of space');
  await app.pressButton('Try again');
  expect((await saveEntry(app)).voiceNotes).toHaveLength(1);
});

test('the entry saves with the microphone and the camera denied', async ({ app }) => {
  await app.setDevice({ deniedPermissions: ['microphone', 'camera'] });
  await app.fillInput('Work done', 'Curing');
  await app.pressButton('Record a voice note');
  await expect(app.dialog).toContainText('needs the microphone');
  await app.pressButton('Not now');
  await app.pressButton('Add site photo');
  await app.pressButton('Take a photo');
  await expect(app.dialog).toContainText('needs the camera');
  await app.pressButton('Not now');
  expect(await saveEntry(app)).toMatchObject({ workDone: 'Curing', voiceNotes: [], photos: [] });
});
