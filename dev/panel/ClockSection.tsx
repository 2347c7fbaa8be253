import moment from 'moment';
import { useState, type ReactNode } from 'react';

import { Chip, ChipGroup } from '../../src/components/Chip';
import { Section } from '../../src/components/Section';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { sharedOverrides } from '../sharedOverrides';

const STEPS_MS = {
  '−1 day': -DAY_MS,
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
  '+31 days': 31 * DAY_MS,
};

export function ClockSection(): ReactNode {
  const { clock } = sharedOverrides;
  const [shownTime, setShownTime] = useState(clock.getTime);

  function setTime(time: number): void {
    clock.setTime(time);
    setShownTime(time);
  }

  return (
    <Section title={`Clock: ${moment(shownTime).format('ddd D MMM YYYY, HH:mm')}`}>
      <ChipGroup>
        {Object.entries(STEPS_MS).map(([label, stepMs]) => (
          <Chip key={label} label={label} onPress={() => setTime(clock.getTime() + stepMs)} />
        ))}
        <Chip label="Real time" onPress={() => setTime(Date.now())} />
      </ChipGroup>
    </Section>
  );
}
