import { Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the page rotation, in degrees, at which most of the text in `items` is upright. */
function findUprightRotation(items) {
  const characterCounts = [0, 0, 0, 0];
  for (const { str, transform } of items) {
    const quarterTurnCount = Math.round(Math.atan2(transform[1], transform[0]) / (Math.PI / 2));
    characterCounts[(quarterTurnCount + 4) % 4] += str.length;
  }
  return characterCounts.indexOf(Math.max(...characterCounts)) * 90;
}

/** Returns the text layer of `page` as `{text, frame}` items, as if the page were upright. */
export async function readTextItems(page, { scale }) {
  const items = (await page.getTextContent()).items.filter((item) => item.str?.trim());
  const viewport = page.getViewport({ scale, rotation: findUprightRotation(items) });
  return items.map((item) => {
    const [, , skewX, scaleY, left, baseline] = Util.transform(viewport.transform, item.transform);
    const height = Math.hypot(skewX, scaleY);
    return {
      text: item.str,
      frame: { left, top: baseline - height, width: item.width * scale, height },
    };
  });
}
