import type { ReactNode } from 'react';

import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';
import { sharedOverrides } from '../sharedOverrides';
import { DevSwitch } from './DevSwitch';

const { networkMonitor, sqlDriver } = sharedOverrides;

const DATABASE_SWITCHES = [
  { title: 'Saves fail', property: 'isWriteFailing' },
  { title: 'Reads fail', property: 'isReadFailing' },
  { title: 'Reads are paused', property: 'isReadPaused' },
  { title: 'The database fails to open', property: 'isOpenFailing' },
] as const;

export function FaultSection(): ReactNode {
  return (
    <Section title="Faults">
      <RowGroup>
        <DevSwitch
          title="Offline"
          getValue={() => !networkMonitor.isOnline}
          setValue={(isOffline) => networkMonitor.setOnline(!isOffline)}
        />
        {DATABASE_SWITCHES.map(({ title, property }) => (
          <DevSwitch
            key={property}
            title={title}
            getValue={() => sqlDriver[property]}
            setValue={(isOn) => Object.assign(sqlDriver, { [property]: isOn })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
