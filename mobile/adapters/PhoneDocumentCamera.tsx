import { CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { useImperativeHandle, useRef } from 'react';

import { getCenteredRectangle } from '../../src/vault/photoFormat';
import type { DocumentCameraProps } from '../state/documentCamera';
import { importPhoto } from './photos';

export function PhoneDocumentCamera({ ref, aspectRatio, onReady, onError }: DocumentCameraProps) {
  const cameraView = useRef<CameraView>(null);

  async function openCapturedImage() {
    // `pictureRef` keeps the full-size picture in memory instead of writing it to the cache.
    const picture = await cameraView.current?.takePictureAsync({ pictureRef: true });
    if (!picture) return null;
    // The view shows the centre of the sensor, and Android captures all of it.
    const context = ImageManipulator.manipulate(picture).crop(
      getCenteredRectangle(picture, aspectRatio),
    );
    picture.release();
    return context;
  }

  useImperativeHandle(ref, () => ({ capturePhoto: () => importPhoto(openCapturedImage) }));

  return (
    <CameraView
      ref={cameraView}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
      style={{ aspectRatio }}
    />
  );
}
