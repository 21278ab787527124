import jsQR from 'jsqr';

/** Returns the luminance of each pixel of the `img` or `canvas` that `locator` finds. */
export async function readPixels(locator) {
  const { width, height, base64 } = await locator.evaluate(async (element) => {
    await element.decode?.();
    const bitmap = await createImageBitmap(element);
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    const greenChannel = new Uint8Array(data.length / 4).map((_, index) => data[index * 4 + 1]);
    return { width: bitmap.width, height: bitmap.height, base64: greenChannel.toBase64() };
  });
  return { width, height, luminances: Buffer.from(base64, 'base64') };
}

export async function decodeQrCode(locator) {
  const { width, height, luminances } = await readPixels(locator);
  const rgba = new Uint8ClampedArray(luminances.length * 4).map(
    (_, index) => luminances[index >> 2],
  );
  return jsQR(rgba, width, height)?.data;
}

/** Decodes the QR code in a screenshot of `locator`, as another phone's camera would. */
export async function scanQrCode(locator) {
  const screenshot = await locator.screenshot();
  const page = await locator.page().context().newPage();
  await page.setContent(`<img src="data:image/png;base64,${screenshot.toString('base64')}">`);
  const text = await decodeQrCode(page.locator('img'));
  await page.close();
  return text;
}
