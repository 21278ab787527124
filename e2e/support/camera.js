export const denyCamera = (page) =>
  page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });

/** Replaces the webcam with a video of a sheet of paper on which `lines` are printed. */
export const showToCamera = (page, lines) =>
  page.evaluate((printedLines) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 1700 });
    const context = canvas.getContext('2d');
    setInterval(() => {
      context.fillStyle = '#4a4238';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.fillStyle = '#f7f5ee';
      context.fillRect(150, 160, 900, 1380);
      Object.assign(context, { fillStyle: '#222', font: '46px sans-serif' });
      printedLines.forEach((line, index) => context.fillText(line, 220, 320 + index * 130));
    }, 200);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, lines);
