// Each function returns an SVG path, so that all marks of one type draw as a single element.

export function createSpanPath({ x, y, width, height }) {
  const radius = Math.min(4, width / 2, height / 2);
  const drawCorner = (dx, dy) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return `M${x + radius} ${y}h${innerWidth}${drawCorner(1, 1)}v${innerHeight}${drawCorner(-1, 1)}h${-innerWidth}${drawCorner(-1, -1)}v${-innerHeight}${drawCorner(1, -1)}Z`;
}

/** A different shape per type, so that colour is not the only signal. */
export const POINT_PATH_CREATORS = {
  pee: (x, y, size) =>
    `M${x - size} ${y}a${size} ${size} 0 1 0 ${2 * size} 0a${size} ${size} 0 1 0 ${-2 * size} 0Z`,
  poop: (x, y, size) =>
    `M${x} ${y - 1.25 * size}L${x + 1.1 * size} ${y}L${x} ${y + 1.25 * size}L${x - 1.1 * size} ${y}Z`,
  meal: (x, y, size) => `M${x} ${y - size}l${size} ${2 * size}h${-2 * size}Z`,
  accident: (x, y, size) => `M${x - size} ${y - size}h${2 * size}v${2 * size}h${-2 * size}Z`,
};
