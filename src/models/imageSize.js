const MAX_IMAGE_SIDE_PX = 1600;

/** Scales a size down, never up, so that its longer side is at most MAX_IMAGE_SIDE_PX. */
export function fitImageSize({ width, height }) {
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(width, height));
  const scaleSide = (sidePx) => Math.max(1, Math.round(sidePx * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
