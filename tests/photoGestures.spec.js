const { expectAccessible } = require('./support/accessibility');
const { expect, test } = require('./support/fixtures');
const { createJpegFile } = require('./support/testImages');

const PORTRAIT_NAME = 'During photo · 15 Aug 2026';
const LANDSCAPE_NAME = 'During photo · 7 Jan 2027';
const VIEWPORT_WIDTH = 390;

let houseId;

const getWidth = async (locator) => Math.round((await locator.boundingBox()).width);

async function dragMouse(page, startX, endX, y = 400) {
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 10 });
  await page.mouse.up();
}

/** Moves two touch points apart vertically, from 60 px to 240 px around (x, y). */
async function pinchOpen(page, x, y) {
  const session = await page.context().newCDPSession(page);
  for (let offset = 30; offset <= 120; offset += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x, y: y - offset },
        { id: 1, x, y: y + offset },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Checks that image is 3:4 and that its coloured half, which the file stores at the left, is at the top. */
async function expectUpright(image) {
  const readOrientation = () =>
    image.evaluate((element) => {
      const context = document.createElement('canvas').getContext('2d');
      context.drawImage(element, 0, 0, 10, 10);
      const isWhite = (x, y) => context.getImageData(x, y, 1, 1).data[2] > 200;
      return {
        aspectRatio: element.naturalWidth / element.naturalHeight,
        isTopRightWhite: isWhite(8, 1),
        isBottomLeftWhite: isWhite(1, 8),
      };
    });
  await expect.poll(readOrientation).toEqual({ aspectRatio: 3 / 4, isTopRightWhite: false, isBottomLeftWhite: true });
}

async function openComparison(app) {
  await app.pressButton('Compare');
  await app.getControl('checkbox', LANDSCAPE_NAME).click();
  await app.getControl('checkbox', PORTRAIT_NAME).click();
}

test.beforeEach(async ({ app, page }) => {
  houseId = (await app.callService('createHouse', { name: 'Plot 27' })).id;
  const files = [
    await createJpegFile(page, { width: 4000, height: 3000, orientation: 6, exifTime: '2026:08:15 23:50:00' }),
    await createJpegFile(page, { color: '#2563EB' }),
  ];
  await app.navigate('PhotoTimeline', { houseId });
  await app.pressButton('Add photo');
  await app.chooseFiles('Choose from gallery', files);
  await expect(app.getButton(LANDSCAPE_NAME)).toBeVisible();
});

test('a sideways photo comes out upright, on its own date, without location', async ({ app, page }) => {
  await expectUpright(app.getButton(PORTRAIT_NAME).locator('img'));
  await app.pressButton(PORTRAIT_NAME);
  await expectUpright(app.getControl('img', PORTRAIT_NAME));

  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share')]);
  const sharedBytes = Buffer.concat(await (await download.createReadStream()).toArray());
  expect(sharedBytes.includes('JFIF')).toBe(true);
  expect(sharedBytes.includes('Exif\0')).toBe(false);
  const { rows } = await app.callService('listPhotos', { houseId });
  expect(rows[1]).toMatchObject({ date: '2026-08-15', width: 1920, height: 2560 });

  await app.pressButton('Close');
  await openComparison(app);
  await expectUpright(app.getControl('img', PORTRAIT_NAME));
});

test('the transparent part of a PNG is stored as white', async ({ app, page }) => {
  const dataUrl = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    canvas.getContext('2d').fillRect(0, 0, canvas.width / 2, canvas.height);
    return canvas.toDataURL('image/png');
  });
  const file = { name: 'plan.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
  const readPixels = (image) =>
    image.evaluate((element) => {
      const context = document.createElement('canvas').getContext('2d');
      context.drawImage(element, 0, 0, 10, 10);
      return [1, 8].map((x) => context.getImageData(x, 5, 1, 1).data.join());
    });
  const expectedPixels = ['0,0,0,255', '255,255,255,255'];

  await app.selectChip('Before');
  await app.pressButton('Add photo');
  await app.chooseFiles('Choose from gallery', file);
  await expect.poll(() => readPixels(app.getButton(/^Before photo/).locator('img'))).toEqual(expectedPixels);
  await app.pressButton(/^Before photo/);
  await expect.poll(() => readPixels(app.getControl('img', /^Before photo/))).toEqual(expectedPixels);
});

test('the viewer zooms, pans to the edge while zoomed, and swipes while not', async ({ app, page }) => {
  await app.pressButton(LANDSCAPE_NAME);
  const image = app.getControl('img', LANDSCAPE_NAME);
  await image.dblclick();
  await expect.poll(() => getWidth(image)).toBe(2.5 * VIEWPORT_WIDTH);
  await dragMouse(page, 10, 380);
  await expect.poll(async () => (await image.boundingBox()).x).toBeCloseTo(0, 0);
  await dragMouse(page, 300, 100);
  await expect(app.dialog).toContainText('1 of 2');

  await page.mouse.dblclick(200, 400);
  await expect.poll(async () => (await image.boundingBox()).width).toBe(VIEWPORT_WIDTH);
  await dragMouse(page, 300, 100);
  await expect(app.dialog).toContainText('2 of 2');

  const nextImage = app.getControl('img', PORTRAIT_NAME);
  await expect(nextImage).toBeVisible();
  await pinchOpen(page, 200, 400);
  await expect.poll(() => getWidth(nextImage)).toBeGreaterThan(2 * VIEWPORT_WIDTH);
});

test('the slider ends where it is dragged, and both photos zoom together', async ({ app, page }) => {
  await openComparison(app);
  const slider = app.getControl('slider', 'Comparison slider');
  const [leftImage, rightImage] = [PORTRAIT_NAME, LANDSCAPE_NAME].map((name) => app.getControl('img', name));
  await expect(slider).toHaveAttribute('aria-valuenow', '50');
  const frame = await rightImage.boundingBox();
  const centerY = frame.y + frame.height / 2;
  const getX = (percent) => frame.x + (frame.width * percent) / 100;
  const getVisibleName = (percent) =>
    page.evaluate(
      ([x, y]) => document.elementsFromPoint(x, y).find((element) => element.alt)?.alt,
      [getX(percent), centerY],
    );

  await dragMouse(page, getX(50), getX(80), centerY);
  await expect(slider).toHaveAttribute('aria-valuenow', '80');
  await expect.poll(() => getVisibleName(79)).toBe(PORTRAIT_NAME);
  expect(await getVisibleName(81)).toBe(LANDSCAPE_NAME);
  await dragMouse(page, getX(80), 1, centerY);
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '10');
  await expectAccessible(page);

  await pinchOpen(page, getX(60), centerY);
  await expect.poll(() => getWidth(leftImage)).toBeGreaterThan(2 * frame.width);
  await expect
    .poll(async () => (await leftImage.boundingBox()).x - (await rightImage.boundingBox()).x)
    .toBeCloseTo(0, 0);

  await app.pressButton('Swap sides');
  await expect.poll(() => getVisibleName(9)).toBe(LANDSCAPE_NAME);
  await app.pressButton('Show whole photos');
  await expect(leftImage).toHaveCSS('object-fit', 'contain');
  await app.pressButton('Change left photo');
  await app.pressButton('Back');
  await expect(app.content).toContainText('Left · 7 Jan 2027');
});
