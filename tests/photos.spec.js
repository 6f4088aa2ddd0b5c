const { expectAccessible } = require('./support/accessibility');
const { expect, test } = require('./support/fixtures');
const { createJpegFile } = require('./support/testImages');

const listPhotos = async (app, houseId) => (await app.callService('listPhotos', { houseId })).rows;

test.describe('a house under construction', () => {
  let houseId;

  test.beforeEach(async ({ app }) => {
    houseId = (await app.callService('createHouse', { name: 'Plot 27' })).id;
    await app.pressButton(/Plot 27/);
  });

  test('one tap on the dashboard opens the camera, and the shot is saved without another', async ({ app, page }) => {
    await app.chooseFiles('Add photo', [await createJpegFile(page)]);
    await expect(app.getButton('During photo · 7 Jan 2027')).toBeVisible();
    await app.pressButton('Back');

    await app.chooseFiles('Add photo', []);
    await expect(app.getButton('Add expense')).toBeVisible();
    expect(await listPhotos(app, houseId)).toHaveLength(1);
    expect(await app.callService('listDraftRoutes')).toEqual([]);
  });

  test('a shot is saved when the app was killed while the camera was open', async ({ app, page }) => {
    const { buffer } = await createJpegFile(page);
    const uri = 'file:///cache/captured.jpg';
    await Promise.all([page.waitForEvent('filechooser'), app.navigate('PhotoCapture', { houseId, stage: 'After' })]);
    await page.evaluate(
      ([uri, bytes]) => window.plinthbook.adapters.files.writeBytes(uri, new Uint8Array(bytes)),
      [uri, [...buffer]],
    );
    await app.setDevice({ pendingImages: [{ uri }] });
    await app.reload();
    await expect(app.getButton('After photo · 7 Jan 2027')).toBeVisible();
    expect(await listPhotos(app, houseId)).toHaveLength(1);
  });

  test('with the camera denied, a gallery batch keeps its readable pictures and takes details', async ({
    app,
    page,
  }) => {
    await app.setDevice({ deniedPermissions: ['camera'] });
    await app.pressButton('Add photo');
    await expect(app.dialog.getByRole('button', { name: 'Settings' })).toBeVisible();
    await app.pressButton('Not now');

    const files = [
      await createJpegFile(page, { exifTime: '2026:08:15 09:00:00' }),
      { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') },
      await createJpegFile(page),
    ];
    await app.pressButton('Add photo');
    await app.chooseFiles('Choose from gallery', files);
    await expect(app.dialog).toContainText('2 of 3 files were added. A picture could not be read.');
    await app.pressButton('OK');

    await app.pressButton('Add details');
    await app.pressButton('Room: No room');
    await app.fillInput('Find or add a room', 'Store room');
    await app.pressButton('Add “Store room”');
    await app.getControl('switch', /^Concealed work/).click();
    await expectAccessible(page);
    await app.pressButton('Save');
    await expect(app.getButton('During photo · 15 Aug 2026 · Store room · Concealed work')).toBeVisible();
    await expect(app.getButton('During photo · 7 Jan 2027 · Store room · Concealed work')).toBeVisible();
  });
});

test('photos are filtered, captioned, shared and deleted', async ({ app, page }) => {
  const { houseId } = await app.loadDemoData();
  await app.navigate('PhotoTimeline', { houseId });
  await app.selectChip('After');
  await app.pressButton('Room: All');
  await app.pressButton('Outside');
  await expect(app.getButton(/ photo · /)).toHaveCount(2);
  await expectAccessible(page);

  await app.pressButton(/^Front wall finished/);
  await app.pressButton('Edit photo');
  await app.fillInput('Caption', 'முன் சுவர் 1/2');
  await app.pressButton('Save');
  await expect(app.dialog).toContainText('முன் சுவர் 1/2');
  await expectAccessible(page);
  await app.pressButton('Share');
  await expect.poll(() => app.listDeviceEvents('share')).toEqual(['2027-01-06 முன் சுவர் 1 2.jpg']);

  await app.pressButton('Delete photo');
  await app.pressButton('Delete');
  await expect(app.dialog).toContainText('வாசல் கதவு');
  await app.pressButton('Close');
  await expect(app.getButton(/ photo · /)).toHaveCount(1);

  await app.selectChip('Before');
  await app.pressButton('Select photos');
  await app.getControl('checkbox', /^Boundary/).click();
  await app.getControl('checkbox', /^Borewell/).click();
  await app.pressButton('Delete');
  await expect(app.dialog).toContainText('Delete 2 photos?');
  await app.pressButton('Delete');
  await expect(app.getButton(/ photo · /)).toHaveAccessibleName(/^Plot and borewell/);
});

test('a completed house shows its concealed work by room, read-only', async ({ app }) => {
  const { homeId } = await app.loadDemoData({ hasMedia: false });
  await app.navigate('PhotoTimeline', { houseId: homeId, isConcealed: true });
  await expect(app.content.getByRole('heading')).toHaveText(['Hall', 'Kitchen', 'Main bathroom', 'Main bedroom']);
  await expect(app.getButton('Compare')).toBeVisible();
  await expect(app.getButton(/Add photo|Select photos/)).toHaveCount(0);

  const [photo] = await listPhotos(app, homeId);
  await app.navigate('PhotoViewer', { houseId: homeId, photoId: photo.id });
  await expect(app.dialog).toContainText(photo.caption);
  await expect(app.dialog.getByLabel('Missing file')).toBeVisible();
  await expect(app.getButton(/Edit photo|Delete photo/)).toHaveCount(0);
});

test('the grid loads thumbnails only, and mounts no more of them as it scrolls', async ({ app, page }) => {
  const maxMountedCount = 45;
  const { houseId } = await app.loadDemoData({ size: 'usual', hasMedia: false });
  const { buffer } = await createJpegFile(page, { width: 40, height: 30 });
  await page.evaluate((base64) => {
    window.requestedUris = new Set();
    window.plinthbook.adapters.files.getDisplayUri = async (uri) => {
      window.requestedUris.add(uri);
      return `data:image/jpeg;base64,${base64}`;
    };
  }, buffer.toString('base64'));
  const listRequestedUris = () => page.evaluate(() => [...window.requestedUris]);
  const images = app.content.locator('img');

  await app.navigate('PhotoTimeline', { houseId });
  await images.first().hover();
  const mountedCounts = [];
  async function scrollGrid() {
    await page.mouse.wheel(0, 600);
    mountedCounts.push(await images.count());
    return (await listRequestedUris()).length;
  }
  await expect.poll(scrollGrid, { intervals: [50], timeout: 60_000 }).toBeGreaterThan(5 * maxMountedCount);

  expect(Math.max(...mountedCounts)).toBeLessThanOrEqual(maxMountedCount);
  expect((await listRequestedUris()).filter((uri) => !uri.endsWith('-thumbnail.jpg'))).toEqual([]);
});
