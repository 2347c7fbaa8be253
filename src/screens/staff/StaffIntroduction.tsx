import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Section } from '../../components/Section';
import { StepHeading } from '../signIn/StepHeading';

const STATEMENTS = [
  { key: 'account', icon: 'person-outline', tone: 'accent' },
  { key: 'jobs', icon: 'flower-outline', tone: 'approval' },
  { key: 'invoice', icon: 'qr-code-outline', tone: 'due' },
  { key: 'retention', icon: 'shield-checkmark-outline', tone: 'paid' },
] as const;

/** States what leaves the phone, before the owner signs in. */
export function StaffIntroduction(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading
        icon="people-outline"
        title={t('staff.intro.title')}
        message={t('staff.intro.message')}
      />
      <Section title={t('staff.intro.section')}>
        <Card className="gap-4">
          {STATEMENTS.map(({ key, icon, tone }) => (
            <View key={key} className="flex-row gap-3">
              <IconBadge icon={icon} tone={tone} />
              <Text className="flex-1 self-center text-sm text-ink">{t(`staff.intro.${key}`)}</Text>
            </View>
          ))}
        </Card>
      </Section>
    </>
  );
}
