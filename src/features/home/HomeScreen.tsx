import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getRaceRowProps } from '@/components/raceRowProps';
import { TabHeader } from '@/components/ui/Header';
import { CardRow } from '@/components/ui/ListRow';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useLatestRace } from '@/hooks/queries';

import { HeroCard } from './HeroCard';
import { TemplateList } from './TemplateList';

export function HomeScreen(): ReactNode {
  const latestRace = useLatestRace().data;
  return (
    <Screen>
      <TabHeader title="Race" />
      <ScreenScroll bottomEdge="tabBar">
        <HeroCard />
        <Section title="Templates">
          <TemplateList />
        </Section>
        {latestRace && (
          <Section title="Last race">
            <CardRow
              {...getRaceRowProps(latestRace)}
              onPress={() => router.navigate(`/results/${latestRace.id}`)}
            />
          </Section>
        )}
      </ScreenScroll>
    </Screen>
  );
}
