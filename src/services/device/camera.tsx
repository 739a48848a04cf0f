import { Camera as CameraPermissions, CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps, PermissionResult, Recorder } from '../video';

/** About 60 MB a minute at 1080p. */
const VIDEO_BITS_PER_SECOND = 8_000_000;

function createRecorder(view: CameraView): Recorder {
  return {
    async recordClip() {
      // iOS ignores `videoBitrate` unless a codec is given.
      const recording = await view.recordAsync({ codec: 'avc1' });
      if (!recording) throw new Error('recordAsync resolved without a file');
      return recording.uri;
    },
    stopRecording: () => view.stopRecording(),
  };
}

function Preview({ zoom, onReady, onError }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      mode="video"
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      zoom={zoom}
      onCameraReady={() => viewRef.current && onReady(createRecorder(viewRef.current))}
      onMountError={onError}
    />
  );
}

async function requestPermissions(): Promise<PermissionResult> {
  const camera = await CameraPermissions.requestCameraPermissionsAsync();
  if (!camera.granted) return 'camera-denied';
  const microphone = await CameraPermissions.requestMicrophonePermissionsAsync();
  return microphone.granted ? 'granted' : 'microphone-denied';
}

/** expo-camera writes to `<cache>/Camera`, and leaves the file there when a recording fails. */
function findTemporaryRecording(sinceEpochMs: number): string | null {
  const directory = new Directory(Paths.cache, 'Camera');
  if (!directory.exists) return null;
  const [newest] = directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => ({ uri: file.uri, modifiedEpochMs: file.lastModified ?? 0 }))
    .sort((first, second) => second.modifiedEpochMs - first.modifiedEpochMs);
  return newest && newest.modifiedEpochMs >= sinceEpochMs ? newest.uri : null;
}

export const deviceCamera: Camera = {
  Preview,
  fileExtension: Platform.OS === 'ios' ? 'mov' : 'mp4',
  requestPermissions,
  findTemporaryRecording,
};
