import type { ReactNode } from 'react';

import { LaneBadge } from '@/components/LaneBadge';
import { Button, TextButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { flexStyles, Row } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Menu } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { hideToast } from '@/components/ui/Toast';
import { canDeclareFalseStart } from '@/domain/race/lifecycle';
import type { Race } from '@/domain/race/types';
import { useRuntime } from '@/hooks/useRuntime';

export function StopSheet({ race, onClose }: { race: Race; onClose(): void }): ReactNode {
  const store = useRuntime().raceStore.getState();
  const runningRunners = race.runners.filter((runner) => runner.status === 'running');

  function stopRace(): void {
    onClose();
    // An undo toast could otherwise reopen the stopped race.
    hideToast();
    store.stopRace();
  }

  function declareFalseStart(): void {
    onClose();
    // An undo toast could otherwise restore a tap of the abandoned start.
    hideToast();
    store.declareFalseStart();
  }

  function markDnf(runnerId: string): void {
    onClose();
    store.recordTap(runnerId, { kind: 'dnf', elapsedMs: store.getElapsedMs() });
  }

  const footer = (
    <Row gap="sm">
      <Button label="Keep timing" variant="secondary" style={flexStyles.fill} onPress={onClose} />
      <Button label="Stop race" variant="danger" style={flexStyles.fill} onPress={stopRace} />
    </Row>
  );
  return (
    <Sheet
      title="Stop the race?"
      subtitle="Anyone still running is marked DNF and keeps their splits."
      footer={footer}
      onClose={onClose}
    >
      {canDeclareFalseStart(race) && (
        <Menu
          actions={[
            {
              label: 'False start',
              description: 'Go back to START with the same runners.',
              icon: 'refresh',
              onPress: declareFalseStart,
            },
          ]}
        />
      )}
      {runningRunners.length > 1 && (
        <Section title="Or drop one runner and keep timing">
          <RowGroup>
            {runningRunners.map(({ id, lane, displayName }) => (
              <ListRow
                key={id}
                title={displayName}
                leading={<LaneBadge lane={lane} />}
                trailing={
                  <TextButton
                    label={`Mark ${displayName} DNF`}
                    text="Mark DNF"
                    onPress={() => markDnf(id)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
