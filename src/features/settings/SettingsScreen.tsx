import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import type { Option } from '@/components/ui/choice';
import { TabHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListRow, PressableRow } from '@/components/ui/ListRow';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { PaceUnit, Settings } from '@/domain/settings';
import { useRuntime, useSettings } from '@/hooks/useRuntime';
import { showWriteError } from '@/hooks/useTransaction';
import { useServices } from '@/services/services';

import { ChoiceRow } from './ChoiceRow';
import { DataSection } from './DataSection';
import { ThemePicker } from './ThemePicker';
import appConfig from '../../../app.json';

const SPEECH_SAMPLE = 'Maya, seventy-two point four';
const SPEECH_RATE_OPTIONS = [
  { value: 0.8, label: 'Slow' },
  { value: 1, label: 'Normal' },
  { value: 1.15, label: 'Fast' },
  { value: 1.3, label: 'Faster' },
];
const PACE_UNIT_OPTIONS: Option<PaceUnit>[] = [
  { value: 'mile', label: 'Per mile' },
  { value: 'km', label: 'Per km' },
];

export function SettingsScreen(): ReactNode {
  const settings = useSettings();
  const { settingsStore } = useRuntime();
  const { speech } = useServices();

  function changeSettings(changes: Partial<Settings>): void {
    settingsStore.getState().updateSettings(changes).catch(showWriteError);
  }

  function speakSample(speechRate: number): void {
    speech.stopSpeaking();
    speech.speakText(SPEECH_SAMPLE, speechRate);
  }

  function changeSpeechRate(speechRate: number): void {
    changeSettings({ speechRate });
    speakSample(speechRate);
  }

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScroll bottomEdge="tabBar">
        <Section title="Defaults for new races">
          <RowGroup>
            <SwitchRow
              label="Coach mode"
              description="Bigger cards for trackside"
              icon="grid"
              value={settings.coachMode}
              onChange={(coachMode) => changeSettings({ coachMode })}
            />
            <SwitchRow
              label="Voice calling"
              description="Hear each split as you tap"
              icon="volume-high"
              value={settings.voiceOn}
              onChange={(voiceOn) => changeSettings({ voiceOn })}
            />
          </RowGroup>
        </Section>
        <Section title="Voice and pace">
          <RowGroup>
            <ChoiceRow
              label="Speech rate"
              icon="chatbubble-ellipses"
              options={SPEECH_RATE_OPTIONS}
              value={settings.speechRate}
              onChange={changeSpeechRate}
            />
            <PressableRow
              title="Hear a sample"
              leading={<Icon name="play-circle" color="accentText" />}
              trailing={null}
              onPress={() => speakSample(settings.speechRate)}
            />
            <ChoiceRow
              label="Pace units"
              icon="speedometer"
              options={PACE_UNIT_OPTIONS}
              value={settings.paceUnit}
              onChange={(paceUnit) => changeSettings({ paceUnit })}
            />
          </RowGroup>
        </Section>
        <Section title="Theme">
          <ThemePicker
            value={settings.themeName}
            onChange={(themeName) => changeSettings({ themeName })}
          />
        </Section>
        <DataSection />
        <Section title="About">
          <RowGroup>
            <ListRow
              title="Bell Lap collects no data"
              subtitle="There is no account and no tracking. Everything stays on this phone until you share it."
              leading={<Icon name="shield-checkmark" color="success" />}
            />
            <ListRow
              title={`Version ${appConfig.expo.version}`}
              leading={<Icon name="notifications" color="accentText" />}
            />
          </RowGroup>
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
