import { ImageManipulator } from 'expo-image-manipulator';

import { images } from './images';

const mockDeleteFile = jest.fn();
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ bytes: async () => Uint8Array.of(1), delete: mockDeleteFile })),
}));

function prepareImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///saved', width, height })),
  };
  const context = {
    resize: jest.fn(),
    rotate: jest.fn(() => context),
    release: jest.fn(),
    renderAsync: async () => image,
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

const resizePhoto = () =>
  images.resizeImage('file:///photo.heic', { maxEdgePixels: 2200, format: 'jpeg' });

test.each([
  [4000, 3000, [[{ width: 2200 }]]],
  [3000, 4000, [[{ height: 2200 }]]],
  [800, 600, []],
])('resizes a %i x %i photo with %j', async (width, height, expectedCalls) => {
  const { context } = prepareImage(width, height);

  await resizePhoto();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('re-encodes a HEIC photo as JPEG', async () => {
  const { image } = prepareImage(800, 600);

  await resizePhoto();

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

test("deletes the library's output file", async () => {
  prepareImage(800, 600);

  await resizePhoto();

  expect(mockDeleteFile).toHaveBeenCalledTimes(1);
});

test('rotates clockwise by a quarter turn', async () => {
  const { context } = prepareImage(800, 600);

  await images.rotateImage('file:///page.jpg');

  expect(context.rotate).toHaveBeenCalledWith(90);
});
