import { drawImage, releaseCanvas } from './canvas';
import { cloneTemplate } from './dom';

// Multiples of the dialog's width.
const MIN_SCALE = 1;
const INITIAL_SCALE = 2;
const MAX_SCALE = 4;

/** Shows `pageCanvas` full screen with zoom buttons, until it is closed or `signal` aborts. */
export function openZoomDialog(pageCanvas, label, signal) {
  const dialog = cloneTemplate('zoom', { title: label });
  const viewport = dialog.querySelector('.zoom-viewport');
  const canvas = dialog.querySelector('canvas');
  const zoomInButton = dialog.querySelector('.zoom-in');
  const zoomOutButton = dialog.querySelector('.zoom-out');
  let scale = INITIAL_SCALE;

  function setScale(nextScale) {
    if (nextScale < MIN_SCALE || nextScale > MAX_SCALE) return;
    const { scrollLeft, scrollTop, scrollWidth, scrollHeight, clientWidth, clientHeight } =
      viewport;
    const centerXFraction = (scrollLeft + clientWidth / 2) / scrollWidth;
    const centerYFraction = (scrollTop + clientHeight / 2) / scrollHeight;

    scale = nextScale;
    canvas.style.width = `${scale * 100}%`;
    dialog.querySelector('output').textContent = `${scale * 100}%`;
    // Not `disabled`, which would drop the keyboard focus.
    zoomOutButton.setAttribute('aria-disabled', scale === MIN_SCALE);
    zoomInButton.setAttribute('aria-disabled', scale === MAX_SCALE);
    viewport.scrollTo(
      centerXFraction * viewport.scrollWidth - clientWidth / 2,
      centerYFraction * viewport.scrollHeight - clientHeight / 2,
    );
  }

  const closeDialog = () => dialog.close();

  zoomInButton.addEventListener('click', () => setScale(scale + 1));
  zoomOutButton.addEventListener('click', () => setScale(scale - 1));
  dialog.querySelector('.zoom-close').addEventListener('click', closeDialog);
  signal.addEventListener('abort', closeDialog);
  dialog.addEventListener('close', () => {
    signal.removeEventListener('abort', closeDialog);
    releaseCanvas(canvas);
    dialog.remove();
  });

  canvas.setAttribute('aria-label', label);
  drawImage(canvas, pageCanvas);
  document.body.append(dialog);
  dialog.showModal();
  setScale(INITIAL_SCALE);
  viewport.scrollTop = 0;
}
