import { getMedian } from './getQuantile';

export const DEGREE = Math.PI / 180;
const SEARCH_STEP = 0.25 * DEGREE;
const SEARCH_STEP_COUNT = 20;
const LEVEL_TOLERANCE = 0.001 * DEGREE;
const LEVEL_PREFERENCE = 1.05;
const MIN_WORD_PAIR_COUNT = 3;
// Bounds each scan over items sorted by y, which keeps the scans linear.
const MAX_NEIGHBOR_COUNT = 40;

const getCenter = ({ left, top, width, height }) => ({ x: left + width / 2, y: top + height / 2 });

const getAngle = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

/** Returns the angle between the centres of each two adjacent words. */
function getWordPairAngles(frames) {
  const sortedFrames = [...frames].sort((first, second) => first.top - second.top);
  return sortedFrames.flatMap((frame, index) =>
    sortedFrames.slice(index + 1, index + MAX_NEIGHBOR_COUNT).flatMap((neighbor) => {
      const [first, second] = frame.left < neighbor.left ? [frame, neighbor] : [neighbor, frame];
      const [from, to] = [getCenter(first), getCenter(second)];
      const height = Math.min(first.height, second.height);
      const gap = second.left - first.left - first.width;
      const isAdjacent = gap > -height / 4 && gap < height && Math.abs(to.y - from.y) < height;
      return isAdjacent ? [getAngle(from, to)] : [];
    }),
  );
}

/** Scores how closely `centers` share rows once the page is rotated back by `angle`. */
function scoreAlignment(centers, angle, tolerance) {
  const offsets = Float64Array.from(
    centers,
    ({ x, y }) => y * Math.cos(angle) - x * Math.sin(angle),
  ).sort();
  let score = 0;
  offsets.forEach((offset, index) => {
    for (let next = index + 1; next < index + MAX_NEIGHBOR_COUNT; next += 1) {
      if (next === offsets.length || offsets[next] - offset >= tolerance) break;
      score += 1 - (offsets[next] - offset) / tolerance;
    }
  });
  return score;
}

// Adjacent words give a coarse angle, because ascenders and descenders shift their centres. A
// projection search refines it; alone, that search can align a row with its neighbour.
function estimateFromFrames(frames) {
  const pairAngles = getWordPairAngles(frames).filter((angle) => Math.abs(angle) > LEVEL_TOLERANCE);
  if (pairAngles.length < MIN_WORD_PAIR_COUNT) return 0;

  const coarseAngle = getMedian(pairAngles);
  const centers = frames.map(getCenter);
  const tolerance = getMedian(frames.map(({ height }) => height)) / 2;
  let best = { angle: 0, score: scoreAlignment(centers, 0, tolerance) * LEVEL_PREFERENCE };
  for (let step = -SEARCH_STEP_COUNT; step <= SEARCH_STEP_COUNT; step += 1) {
    const angle = coarseAngle + step * SEARCH_STEP;
    const score = scoreAlignment(centers, angle, tolerance);
    if (score > best.score) best = { angle, score };
  }
  return best.angle;
}

export const hasCornerPoints = ({ cornerPoints }) => cornerPoints?.length === 4;

export const getEdgeAngle = ({ cornerPoints: [topLeft, topRight] }) => getAngle(topLeft, topRight);

/** Returns the clockwise angle of the page's text, in radians. */
export function estimateSkew(items) {
  const edgeAngles = items.filter(hasCornerPoints).map(getEdgeAngle);
  return edgeAngles.length > 0
    ? getMedian(edgeAngles)
    : estimateFromFrames(items.map(({ frame }) => frame));
}
