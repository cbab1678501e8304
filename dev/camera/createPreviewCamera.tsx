import type { ReactElement } from 'react';

import { FakeCamera } from '@/dev/fakes/FakeCamera';
import type { CameraPreviewProps } from '@/src/services/platform/camera';

import { CameraScene } from './CameraScene';

/** A `FakeCamera` whose preview offers labels to hold into view, and a light switch. */
export function createPreviewCamera(getLoggerLabels: () => string[]): FakeCamera {
  const camera = new FakeCamera();
  const InvisiblePreview = camera.Preview;

  camera.Preview = function VisiblePreview(props: CameraPreviewProps): ReactElement {
    return (
      <>
        <InvisiblePreview {...props} />
        <CameraScene camera={camera} loggerLabels={getLoggerLabels()} isTorchOn={props.isTorchOn} />
      </>
    );
  };
  return camera;
}
