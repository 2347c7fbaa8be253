import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';
import { browserServices } from '../browser/browserServices';
import { devSession } from '../devSession';
import { DRIVE_PORT } from '../icloud/drivePort';
import { DevSwitch } from './DevSwitch';

const { cloudStorage } = browserServices;
const DEFAULT_ACCOUNT_ID = cloudStorage.accountId;

const ACCOUNT_SWITCHES = [
  { title: 'Signed out of iCloud', accountId: null },
  { title: 'Another iCloud account', accountId: 'account-2' },
];

/** A phone uses the real iCloud Drive. */
export function CloudSection(): ReactNode {
  if (Platform.OS !== 'web') return null;
  return (
    <Section title="iCloud">
      <RowGroup>
        <DevSwitch
          title="Share iCloud with other browser profiles"
          getValue={() => cloudStorage.getServerUrl() !== null}
          setValue={(isOn) => {
            cloudStorage.setServerUrl(isOn ? `http://127.0.0.1:${DRIVE_PORT}` : null);
            void devSession.restartApp();
          }}
        />
        {ACCOUNT_SWITCHES.map(({ title, accountId }) => (
          <DevSwitch
            key={title}
            title={title}
            getValue={() => cloudStorage.accountId === accountId}
            setValue={(isOn) =>
              Object.assign(cloudStorage, { accountId: isOn ? accountId : DEFAULT_ACCOUNT_ID })
            }
          />
        ))}
        <DevSwitch
          title="iCloud storage is full"
          getValue={() => cloudStorage.uploadState === 'storage_full'}
          setValue={(isOn) =>
            Object.assign(cloudStorage, { uploadState: isOn ? 'storage_full' : 'uploaded' })
          }
        />
      </RowGroup>
    </Section>
  );
}
