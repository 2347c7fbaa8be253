import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ContactButtons } from '../../components/ContactButtons';
import { ROW_CLASS_NAME, RowContent } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { formatPhone } from '../../domain/phone';
import { useGetJobBoardQuery } from '../../store/jobs';
import { useGetStaffSessionQuery } from '../../store/staffAccount';
import type { JobBoard } from '../../sync/staff/jobBoard';
import { LanguageRow } from '../settings/LanguageRow';
import { AccountSection } from '../signIn/AccountSection';
import { SessionExpiredBanner } from '../signIn/SessionExpiredBanner';

const PERMISSIONS = [
  { name: 'canStartDelivery', icon: 'bicycle-outline' },
  { name: 'canSendInvoice', icon: 'qr-code-outline' },
] as const;

/** A staff member's Settings: their permissions, language and account. */
export function StaffSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: session } = useGetStaffSessionQuery();
  const { data: board } = useGetJobBoardQuery();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <SessionExpiredBanner />
      {board && <MembershipSections board={board} />}
      <Section title={t('settings.appSection')}>
        <RowGroup>
          <LanguageRow />
        </RowGroup>
      </Section>
      {session && <AccountSection session={session} />}
    </Screen>
  );
}

function MembershipSections({ board: { member, shop } }: { board: JobBoard }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <View className={ROW_CLASS_NAME}>
          <Avatar name={member.displayName} size={56} />
          <Text className="flex-1 text-lg font-bold text-ink">{member.displayName}</Text>
        </View>
        <View className={ROW_CLASS_NAME}>
          <RowContent
            title={shop.name}
            subtitle={shop.phone ? formatPhone(shop.phone) : undefined}
          />
          {shop.phone && <ContactButtons name={shop.name} phone={shop.phone} />}
        </View>
      </RowGroup>
      <Section title={t('staff.account.permissions')}>
        <RowGroup>
          {PERMISSIONS.map(({ name, icon }) => (
            <View key={name} className={ROW_CLASS_NAME}>
              <RowContent
                icon={icon}
                tone={member[name] ? 'paid' : 'neutral'}
                title={t(`staff.list.${name}`)}
              />
              <Text
                className={`text-sm font-semibold ${member[name] ? 'text-paid' : 'text-muted'}`}
              >
                {t(member[name] ? 'staff.account.allowed' : 'staff.account.notAllowed')}
              </Text>
            </View>
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
