/** Draws `source`, a bitmap or another canvas, at its full resolution. */
export function drawImage(canvas, source) {
  canvas.width = source.width;
  canvas.height = source.height;
  canvas.getContext('2d').drawImage(source, 0, 0);
}

/** Frees the canvas's pixel buffer at once. Safari counts detached canvases towards its limit. */
export function releaseCanvas(canvas) {
  canvas.width = 0;
  canvas.height = 0;
}
