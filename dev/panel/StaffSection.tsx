import { useState, type ReactNode } from 'react';

import { createApiClient } from '../../src/api/client';
import { ListRow } from '../../src/components/ListRow';
import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';
import { SESSION_TOKEN_KEY } from '../../src/sync/staff/staffLink';
import { devSession } from '../devSession';
import { sharedOverrides } from '../sharedOverrides';

const TEST_LOGINS = ['owner@posybook.test', 'staff@posybook.test'];

async function invalidateToken(): Promise<void> {
  const { database, services } = await devSession.getContext();
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, 'invalid');
  await database.write(async (transaction) => transaction.markChanged('staff'));
}

export function StaffSection(): ReactNode {
  return (
    <Section title="Staff (use a second browser profile as the staff phone)">
      <RowGroup>
        {TEST_LOGINS.map((email) => (
          <SignInCodeRow key={email} email={email} />
        ))}
        <ListRow
          title="Make the server refuse this session"
          trailing={null}
          onPress={invalidateToken}
        />
      </RowGroup>
    </Section>
  );
}

function SignInCodeRow({ email }: { email: string }): ReactNode {
  const [subtitle, setSubtitle] = useState('Tap to show its last sign-in code');
  function showCode(): void {
    createApiClient(sharedOverrides.serverConnection)
      .get<{ code: string }>('/dev/sign-in-code', { params: { email } })
      .then(({ data }) => setSubtitle(data.code))
      .catch(() => setSubtitle('No code was sent, or the development server is not running'));
  }
  return <ListRow title={email} subtitle={subtitle} trailing={null} onPress={showCode} />;
}
