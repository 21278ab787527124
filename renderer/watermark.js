import { drawImageOnWhite, exportPage } from './canvas';

const ANGLE_RADIANS = -Math.PI / 7;
// Multiplying by a light grey leaves dark pixels dark, so text and QR codes keep their contrast.
const INK_COLOR = 'rgb(214 214 214)';
const MAX_FONT_SIZE_RATIO = 1 / 26;
const MAX_TEXT_WIDTH_RATIO = 0.9;
const ROW_HEIGHT_RATIO = 1 / 7;

/** Sets the largest font at which `text` fits across the page, and returns the text's width. */
function fitFont(context, text, shortEdge) {
  const setFontSize = (size) => {
    context.font = `bold ${size}px sans-serif`;
  };
  const maxFontSize = shortEdge * MAX_FONT_SIZE_RATIO;
  setFontSize(maxFontSize);
  setFontSize(
    maxFontSize * Math.min(1, (shortEdge * MAX_TEXT_WIDTH_RATIO) / context.measureText(text).width),
  );
  return context.measureText(text).width;
}

/** Tiles `text` diagonally across the JPEG in `base64`. */
export async function watermarkPage({ base64, text }) {
  const canvas = await drawImageOnWhite('image/jpeg', base64);
  const context = canvas.getContext('2d');
  const shortEdge = Math.min(canvas.width, canvas.height);
  const radius = Math.hypot(canvas.width, canvas.height) / 2;
  const rowHeight = shortEdge * ROW_HEIGHT_RATIO;
  const columnWidth = fitFont(context, text, shortEdge) + rowHeight / 2;
  const rowCount = Math.ceil(radius / rowHeight);
  const columnCount = Math.ceil(radius / columnWidth);

  Object.assign(context, {
    fillStyle: INK_COLOR,
    globalCompositeOperation: 'multiply',
    textAlign: 'center',
  });
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(ANGLE_RADIANS);
  for (let row = -rowCount; row <= rowCount; row += 1) {
    for (let column = -columnCount; column <= columnCount; column += 1) {
      context.fillText(text, (column + (row % 2) / 2) * columnWidth, row * rowHeight);
    }
  }
  return exportPage(canvas);
}
