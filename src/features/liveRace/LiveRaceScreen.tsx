import { useKeepAwake } from 'expo-keep-awake';
import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RunnerChoiceSheet } from '@/components/RunnerChoiceSheet';
import { flexStyles } from '@/components/ui/Flex';
import { MaxFontScaleContext } from '@/components/ui/Text';
import { getItem } from '@/domain/collections';
import type { Size } from '@/domain/geometry';
import type { Race, Runner } from '@/domain/race/types';
import { useRaceStore, useRecordingStore } from '@/hooks/useRuntime';
import { useServices } from '@/services/services';
import { selectIsCameraOpen } from '@/stores/recordingStore';
import { createThemedStyles } from '@/themes/ThemeContext';

import { LargeCamera } from './camera/LargeCamera';
import { CardGrid } from './cards/CardGrid';
import { LiveHeader } from './LiveHeader';
import { getLiveLayout, HEADER_HEIGHT, SCREEN_PADDING } from './liveLayout';
import { StopSheet } from './StopSheet';
import { TouchArea } from './touch/TouchArea';
import { useLeaveRace } from './useLeaveRace';
import { useRaceEnd } from './useRaceEnd';

function LiveRace({ race }: { race: Race }): ReactNode {
  const styles = useStyles();
  // The window's size lets the first render draw the cards before any layout event.
  const [frame, setFrame] = useState<Size>(useWindowDimensions());
  const insets = useSafeAreaInsets();
  const { speech } = useServices();
  const isCameraOpen = useRecordingStore(selectIsCameraOpen);
  const openCamera = useRecordingStore((state) => state.openCamera);
  const [openSheet, setOpenSheet] = useState<'stop' | 'camera' | null>(null);
  const { leaveRace, discardDialog } = useLeaveRace(race);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useRaceEnd(race);
  useEffect(() => {
    if (race.voiceOn) speech.startEngine();
  }, [race.voiceOn, speech]);

  const paddingBottom = Math.max(insets.bottom, SCREEN_PADDING);
  const area = {
    width: frame.width - 2 * SCREEN_PADDING,
    height: frame.height - insets.top - HEADER_HEIGHT - paddingBottom,
  };
  const layout = getLiveLayout({
    area,
    runnerCount: race.runners.length,
    coachMode: race.coachMode,
    isCameraOpen,
  });

  function recordRunner(runner: Runner): void {
    setOpenSheet(null);
    void openCamera(runner.id);
  }

  function chooseRunnerToRecord(): void {
    if (race.runners.length === 1) recordRunner(getItem(race.runners, 0));
    else setOpenSheet('camera');
  }

  // Sheets are siblings of the TouchArea, because touches in a modal bubble to its React parents.
  return (
    <View style={flexStyles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <MaxFontScaleContext value={1}>
        <TouchArea style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
          <LiveHeader
            race={race}
            width={area.width}
            camera={layout.camera}
            onBack={leaveRace}
            onRecord={chooseRunnerToRecord}
            onStop={() => setOpenSheet('stop')}
          />
          {layout.camera === 'large' && <LargeCamera race={race} />}
          <CardGrid race={race} layout={layout} />
        </TouchArea>
      </MaxFontScaleContext>
      {openSheet === 'stop' && <StopSheet race={race} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'camera' && (
        <RunnerChoiceSheet
          title="Who are you filming?"
          subtitle="Their name and splits go on the video."
          runners={race.runners}
          onSelect={recordRunner}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {discardDialog}
    </View>
  );
}

export function LiveRaceScreen(): ReactNode {
  const race = useRaceStore((state) => state.race);
  // A race that is discarded later leaves by its own route, to Setup.
  const [isOpenedWithoutRace] = useState(race === null);
  if (isOpenedWithoutRace) return <Redirect href="/" />;
  return race && <LiveRace race={race} />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, paddingHorizontal: SCREEN_PADDING, backgroundColor: colors.background },
}));
