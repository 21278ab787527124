import { drawImage, releaseCanvas } from './canvas';
import { cloneTemplate } from './dom';
import { openZoomDialog } from './openZoomDialog';

// A decoded page takes about 15 MB, so only pages within this margin of the viewport are drawn.
const DRAW_MARGIN = '150% 0px';

const TEXTS_BY_STATE = {
  loading: 'Loading page…',
  downloaded: '',
  drawn: '',
  failed: 'This page didn’t load. Check your connection.',
  altered: 'Possibly altered. This page can’t be shown, so ask the owner for a new pass.',
};

/** One page. Aborting `signal` discards its pixels and closes its zoom dialog. */
export function createPageView({ fileIndex, width, height }, label, { onRetry, signal }) {
  const element = cloneTemplate('page');
  const canvas = element.querySelector('canvas');
  let image = null;
  let isNearViewport = false;

  function setState(state) {
    element.dataset.state = state;
    element.querySelector('p').textContent = TEXTS_BY_STATE[state];
  }

  async function drawPage() {
    try {
      const bitmap = await createImageBitmap(image);
      if (isNearViewport) {
        drawImage(canvas, bitmap);
        setState('drawn');
      }
      bitmap.close();
    } catch {
      setState('altered');
    }
  }

  function updateCanvas() {
    if (!image) return;
    if (isNearViewport) {
      drawPage();
    } else {
      releaseCanvas(canvas);
      setState('downloaded');
    }
  }

  function setImage(jpegBlob) {
    image = jpegBlob;
    updateCanvas();
  }

  const observer = new IntersectionObserver(
    (entries) => {
      isNearViewport = entries.at(-1).isIntersecting;
      updateCanvas();
    },
    { rootMargin: DRAW_MARGIN },
  );
  observer.observe(element);
  signal.addEventListener('abort', () => {
    observer.disconnect();
    isNearViewport = false;
    updateCanvas();
  });

  canvas.style.aspectRatio = `${width} / ${height}`;
  canvas.setAttribute('aria-label', label);
  element.querySelector('.page-zoom').setAttribute('aria-label', `Enlarge ${label}`);
  element.querySelector('.page-retry').addEventListener('click', onRetry);
  element.addEventListener('click', () => {
    if (element.dataset.state === 'drawn') openZoomDialog(canvas, label, signal);
  });

  return { element, fileIndex, isNearViewport: () => isNearViewport, setImage, setState };
}
