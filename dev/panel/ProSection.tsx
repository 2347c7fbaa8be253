import type { ReactNode } from 'react';

import { ListRow } from '../../src/components/ListRow';
import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';
import { sharedOverrides } from '../sharedOverrides';
import { DevSwitch } from './DevSwitch';

const { billing } = sharedOverrides;

const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const;

export function ProSection({ onClose }: { onClose: () => void }): ReactNode {
  const actions = [
    { title: 'Start a yearly plan', run: () => billing.setPlan('yearly') },
    { title: 'End Pro', run: () => billing.setPlan(null) },
    ...PURCHASE_OUTCOMES.map((outcome) => ({
      title: `Purchases end as "${outcome}"`,
      run: () => Object.assign(billing, { purchaseOutcome: outcome }),
    })),
  ];
  return (
    <Section title="App store">
      <RowGroup>
        {actions.map(({ title, run }) => (
          <ListRow
            key={title}
            title={title}
            trailing={null}
            onPress={() => {
              run();
              onClose();
            }}
          />
        ))}
        <DevSwitch
          title="The store is unreachable"
          getValue={() => !billing.isReachable}
          setValue={(isUnreachable) => Object.assign(billing, { isReachable: !isUnreachable })}
        />
      </RowGroup>
    </Section>
  );
}
