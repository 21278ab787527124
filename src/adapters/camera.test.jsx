import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { camera } from './camera';

jest.mock('expo-camera', () => ({ CameraView: jest.fn() }));

test('uses the back camera with the torch', () => {
  render(<camera.Viewfinder isTorchOn />);

  expect(CameraView.mock.lastCall[0]).toMatchObject({ facing: 'back', enableTorch: true });
});

test('resolves a capture with the URI of the photo', async () => {
  const ref = createRef();
  render(<camera.Viewfinder ref={ref} />);
  CameraView.mock.lastCall[0].ref.current = {
    takePictureAsync: async () => ({ uri: 'file:///photo.jpg' }),
  };

  expect(await ref.current.capturePhoto()).toBe('file:///photo.jpg');
});
