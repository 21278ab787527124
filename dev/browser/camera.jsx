import { useEffect, useImperativeHandle, useRef } from 'react';

import { writeCacheBlob } from './blobs';

const openStream = () =>
  navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', height: { ideal: 2200 } },
  });
const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

const canOpenStream = () =>
  openStream().then(
    (stream) => {
      closeStream(stream);
      return true;
    },
    () => false,
  );

/** Uses the computer's webcam. */
export function createBrowserCamera(fileSystem) {
  function Viewfinder({ ref, onReady, onError }) {
    const videoRef = useRef(null);

    useEffect(() => {
      const video = videoRef.current;
      const streamPromise = openStream();
      streamPromise.then((srcObject) => Object.assign(video, { srcObject }));
      return () => {
        streamPromise.then(closeStream);
      };
    }, []);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        const canvas = new OffscreenCanvas(
          videoRef.current.videoWidth,
          videoRef.current.videoHeight,
        );
        canvas.getContext('2d').drawImage(videoRef.current, 0, 0);
        return writeCacheBlob(
          fileSystem,
          'Camera',
          await canvas.convertToBlob({ type: 'image/jpeg' }),
        );
      },
    }));

    const style = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
    return (
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        aria-hidden
        onPlaying={onReady}
        onError={onError}
        style={style}
      />
    );
  }

  return { Viewfinder, requestPermission: canOpenStream, hasPermission: canOpenStream };
}
