import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { isSignedIn } from '../../domain/staffSession';
import {
  useGetStaffSessionQuery,
  useGetUnreadNotificationCountQuery,
} from '../../store/staffAccount';

const MAX_SHOWN_COUNT = 9;

/** The header button of the activity list, with the unread count. It shows only while signed in. */
export function ActivityButton({
  variant = 'outlined',
}: {
  variant?: 'outlined' | 'plain';
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: session } = useGetStaffSessionQuery();
  const { data: count = 0 } = useGetUnreadNotificationCountQuery();
  if (!isSignedIn(session)) return null;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        variant={variant}
        label={count > 0 ? t('staff.activity.unread', { count }) : t('staff.activity.title')}
        onPress={() => navigation.navigate('StaffActivity')}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-0.5 -top-0.5 h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1"
        >
          <Text allowFontScaling={false} className="text-xs font-bold text-surface">
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}
