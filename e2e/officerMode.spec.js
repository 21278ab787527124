import { getText, openSampleGarage, pressButton } from './support/app';
import { expect, test } from './support/test';

const getFirstPage = (page) => page.getByAltText('Registration, page 1');

test.beforeEach(async ({ page }) => {
  await openSampleGarage(page);
  await pressButton(page, 'Officer Mode, Plate 1 2 3 4 A B');
  await getFirstPage(page).hover();
});

test('a swipe moves to the next paper', async ({ page }) => {
  await page.mouse.wheel(390, 0);

  await expect(getText(page, /^Fitness expires/)).toBeVisible();
});

test('a pinch enlarges the page', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 195, y: 480 + side * distance })),
    });

  await sendTouches('touchStart', 30);
  for (let distance = 40; distance <= 200; distance += 10) await sendTouches('touchMove', distance);

  await expect
    .poll(async () => (await getFirstPage(page).boundingBox()).width)
    .toBeGreaterThan(700);
});
