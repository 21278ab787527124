import { DEGREE, estimateSkew, getEdgeAngle, hasCornerPoints } from './estimateSkew';
import { getMedian } from './getQuantile';

const MAX_RESIDUAL_ANGLE = 10 * DEGREE;
const SLOPE_NEIGHBOR_COUNT = 3;

const getDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

const sortByY = (boxes) => [...boxes].sort((first, second) => first.centerY - second.centerY);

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

function rotateItem(item, angle) {
  const { text, frame } = item;
  const { width, height } = getTextSize(item, angle);
  const [x, y] = [frame.left + frame.width / 2, frame.top + frame.height / 2];
  const left = x * Math.cos(angle) + y * Math.sin(angle) - width / 2;
  const residualAngle = hasCornerPoints(item) ? getEdgeAngle(item) - angle : 0;
  return {
    text,
    left,
    right: left + width,
    centerY: y * Math.cos(angle) - x * Math.sin(angle),
    height,
    characterWidth: width / text.length,
    slope: Math.abs(residualAngle) < MAX_RESIDUAL_ANGLE ? Math.tan(residualAngle) : 0,
  };
}

// Rows converge in a photo taken from one side, so each box follows the slope of its neighbours.
function correctPerspective(boxes) {
  const getCenterX = ({ left, right }) => (left + right) / 2;
  const pageCenterX = getMedian(boxes.map(getCenterX));
  return sortByY(boxes).map((box, index, sortedBoxes) => {
    const firstIndex = Math.max(0, index - SLOPE_NEIGHBOR_COUNT);
    const neighbors = sortedBoxes.slice(firstIndex, index + SLOPE_NEIGHBOR_COUNT + 1);
    const slope = getMedian(neighbors.map((neighbor) => neighbor.slope));
    return { ...box, centerY: box.centerY - slope * (getCenterX(box) - pageCenterX) };
  });
}

/** Returns `{text, left, right, centerY, height, characterWidth}` boxes, level and top to bottom. */
export function deskewItems(items) {
  const angle = estimateSkew(items);
  return sortByY(correctPerspective(items.map((item) => rotateItem(item, angle))));
}
