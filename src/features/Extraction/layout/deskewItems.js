import { estimateSkew } from './estimateSkew';

const getDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

/** Returns the size of the text itself; `frame` is the axis-aligned box around it. */
function getTextSize({ frame, cornerPoints }, angle) {
  if (cornerPoints?.length === 4) {
    const [topLeft, topRight, , bottomLeft] = cornerPoints;
    return { width: getDistance(topLeft, topRight), height: getDistance(topLeft, bottomLeft) };
  }
  const [sine, cosine] = [Math.abs(Math.sin(angle)), Math.cos(angle)];
  const solveSide = (side, otherSide) =>
    Math.max((side * cosine - otherSide * sine) / Math.cos(2 * angle), side / 4);
  return {
    width: solveSide(frame.width, frame.height),
    height: solveSide(frame.height, frame.width),
  };
}

/** Returns a `{text, left, right, centerY, height, characterWidth}` box per item, on a level page. */
export function deskewItems(items) {
  const angle = estimateSkew(items);
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  return items.map((item) => {
    const { text, frame } = item;
    const { width, height } = getTextSize(item, angle);
    const [x, y] = [frame.left + frame.width / 2, frame.top + frame.height / 2];
    const left = x * cosine + y * sine - width / 2;
    return {
      text,
      left,
      right: left + width,
      centerY: y * cosine - x * sine,
      height,
      characterWidth: width / text.length,
    };
  });
}
