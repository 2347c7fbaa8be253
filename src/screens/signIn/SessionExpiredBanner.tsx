import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useGetStaffSessionQuery } from '../../store/staffAccount';

/** Asks for a sign-in after the server has refused the token. Otherwise it shows nothing. */
export function SessionExpiredBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: session } = useGetStaffSessionQuery();
  if (session?.status !== 'expired') return null;
  const { role } = session;
  return (
    <Banner
      icon="log-in-outline"
      title={t('staff.signIn.expiredTitle')}
      message={t(role === 'owner' ? 'staff.signIn.expiredOwner' : 'staff.signIn.expiredStaff')}
      action={{
        label: t('staff.signIn.title'),
        onPress: () => navigation.navigate('StaffSignIn', { role }),
      }}
    />
  );
}
