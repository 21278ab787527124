const WIDTH = 850;
const HEIGHT = 1100;
const HEADINGS = {
  registration: 'REGISTRATION CERTIFICATE',
  fitness: 'CERTIFICATE OF FITNESS',
  insurance: 'CERTIFICATE OF INSURANCE',
  other: 'ROAD LICENCE',
};

/** Draws a page whose printed details agree with `vehicle` and the document's `fields`. */
export function drawSpecimenPage(vehicle, fields) {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  function drawText(text, x, y, style) {
    Object.assign(context, { fillStyle: '#222', ...style });
    context.fillText(text, x, y);
  }

  context.fillStyle = '#fdfdf8';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  drawText(HEADINGS[fields.type], WIDTH / 2, 100, {
    font: 'bold 38px sans-serif',
    textAlign: 'center',
  });
  drawText('SPECIMEN · NOT A REAL DOCUMENT', WIDTH / 2, 146, {
    font: '24px sans-serif',
    fillStyle: '#666',
  });

  const rows = {
    'Certificate No.': fields.certificateNo,
    'Reg. Plate No.': vehicle.plate,
    'Make / Model': `${vehicle.make} ${vehicle.model}`,
    'Chassis No.': vehicle.chassisNo,
    Colour: vehicle.colour,
    'Issue Date': fields.issueDate.replaceAll('-', '/'),
    'Expiry Date': fields.expiryDate.replaceAll('-', '/'),
  };
  Object.entries(rows).forEach(([label, value], index) => {
    const y = 240 + index * 70;
    drawText(label, 50, y, { font: '26px sans-serif', textAlign: 'left' });
    drawText(value.toUpperCase(), WIDTH - 50, y, {
      font: 'bold 26px sans-serif',
      textAlign: 'right',
    });
    context.fillStyle = '#ddd';
    context.fillRect(50, y + 24, WIDTH - 100, 2);
  });
  const [, base64] = canvas.toDataURL('image/jpeg').split(',');
  return { bytes: Uint8Array.fromBase64(base64), width: WIDTH, height: HEIGHT };
}
