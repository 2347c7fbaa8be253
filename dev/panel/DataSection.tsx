import moment from 'moment';
import type { ReactNode } from 'react';

import { ListRow } from '../../src/components/ListRow';
import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';
import { devSession } from '../devSession';
import { sharedOverrides } from '../sharedOverrides';

const MARCH = 2;

function loadPeakDay(): Promise<void> {
  const peakMorning = moment().set({ month: MARCH, date: 8, hour: 9, minute: 41 });
  sharedOverrides.clock.setTime(peakMorning.valueOf());
  return devSession.loadDemoShop('peakDay');
}

const ACTIONS = [
  { title: 'Load a normal day', run: () => devSession.loadDemoShop('normalDay') },
  { title: 'Load 8 March with 150 orders', run: loadPeakDay },
  { title: 'Reset to a fresh install', run: devSession.resetData },
  { title: 'Relaunch the app', run: () => devSession.restartApp() },
];

export function DataSection({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Section title="Data (loading replaces the book)">
      <RowGroup>
        {ACTIONS.map(({ title, run }) => (
          <ListRow
            key={title}
            title={title}
            onPress={() => {
              onClose();
              void run();
            }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
