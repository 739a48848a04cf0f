import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { flexStyles } from '@/components/ui/Flex';
import { useRecordingStore } from '@/hooks/useRuntime';
import { useServices } from '@/services/services';

export function Viewfinder({ zoom }: { zoom: number }): ReactNode {
  const { camera, audioSession } = useServices();
  useEffect(() => audioSession.restoreSilentSwitch, [audioSession]);
  const { startRecording, reportCameraError } = useRecordingStore((state) => state);
  return (
    <View style={flexStyles.decoration}>
      <camera.Preview zoom={zoom} onReady={startRecording} onError={reportCameraError} />
    </View>
  );
}
