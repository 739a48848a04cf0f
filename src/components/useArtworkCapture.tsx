import { useEffect, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/geometry';
import { useServices } from '@/services/services';

import { Artwork } from './ui/Artwork';

interface CaptureRequest {
  content: ReactNode;
  /** The size in which `content` is laid out. */
  designSize: Size;
  sizePx: Size;
}

interface PendingCapture extends CaptureRequest {
  resolve(uri: Promise<string>): void;
}

export interface ArtworkCapture {
  /** Resolves to the URI of a temporary PNG file. Await one capture before requesting the next. */
  capturePng(request: CaptureRequest): Promise<string>;
  /** The off-screen view that is captured. The caller renders it. */
  captureHost: ReactNode;
}

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

function CaptureHost({ capture }: { capture: PendingCapture }): ReactNode {
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    async function captureView(): Promise<string> {
      // The native views mount in the first frame and draw in the second.
      await waitForFrame();
      await waitForFrame();
      if (viewRef.current === null) throw new Error('CaptureHost unmounted before the capture');
      return viewCapture.capturePng(viewRef.current, capture.sizePx);
    }
    capture.resolve(captureView());
  }, [capture, viewCapture]);

  // One screen pixel per image pixel keeps the capture sharp at any pixel ratio.
  const { width, height } = capture.sizePx;
  const size = { width: width / PixelRatio.get(), height: height / PixelRatio.get() };
  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={viewRef} testID="capture-view" collapsable={false} style={size}>
        <Artwork designSize={capture.designSize} size={size}>
          {capture.content}
        </Artwork>
      </View>
    </View>
  );
}

export function useArtworkCapture(): ArtworkCapture {
  const [capture, setCapture] = useState<PendingCapture | null>(null);

  function capturePng(request: CaptureRequest): Promise<string> {
    return new Promise<string>((resolve) => setCapture({ ...request, resolve })).finally(() =>
      setCapture(null),
    );
  }

  return { capturePng, captureHost: capture && <CaptureHost capture={capture} /> };
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -5000, pointerEvents: 'none' },
});
