import TextRecognition from '@react-native-ml-kit/text-recognition';

import { ocr } from './ocr';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

test('returns the framed lines of every block', async () => {
  const frame = { left: 1, top: 2, width: 3, height: 4 };
  TextRecognition.recognize.mockResolvedValue({
    blocks: [
      { lines: [{ text: 'Expiry', frame }, { text: 'unframed' }] },
      { lines: [{ text: '2027/AUG', frame }] },
    ],
  });

  expect(await ocr.recognizeText('file:///page.jpg')).toEqual([
    { text: 'Expiry', frame },
    { text: '2027/AUG', frame },
  ]);
});
