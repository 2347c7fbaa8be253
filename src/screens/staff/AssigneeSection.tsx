import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ListRow, ROW_CLASS_NAME, RowContent } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { Order } from '../../domain/order';
import { getOrderStatus, isOpenStatus } from '../../domain/status';
import { useGetPublicationStateQuery, useGetStaffRosterQuery } from '../../store/staffRoster';
import { ProBadge } from '../pro/ProBadge';
import { useAssignOrders } from './useAssignOrders';

/** The assignee picker of Order Detail. A closed order only shows who had it. */
export function AssigneeSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const assignOrders = useAssignOrders();
  const { data: roster } = useGetStaffRosterQuery();
  const { data: publicationState } = useGetPublicationStateQuery(order.id);
  const isOpen = isOpenStatus(getOrderStatus(order));
  const member = roster?.members.find(({ id }) => id === order.assigneeId);
  if (!isOpen && !member) return null;

  function openPicker(): void {
    void assignOrders([order.id], order.assigneeId);
  }

  function renderAssignee(): ReactNode {
    const name = member?.displayName || t('staff.assign.unknownMember');
    const state = member?.active === false ? 'formerMember' : publicationState;
    const isStateShown = isOpen || state === 'pending';
    const content = (
      <>
        <Avatar name={name} size={36} />
        <RowContent
          title={name}
          subtitle={isStateShown && state ? t(`staff.assign.${state}`) : undefined}
        />
      </>
    );
    if (!isOpen) return <View className={ROW_CLASS_NAME}>{content}</View>;
    return (
      <Pressable
        role="button"
        onPress={openPicker}
        className={`${ROW_CLASS_NAME} active:bg-canvas`}
      >
        {content}
        <Icon name="chevron-forward" size={18} color="muted" />
      </Pressable>
    );
  }

  return (
    <Section title={t('staff.assign.section')}>
      <RowGroup>
        {order.assigneeId === null ? (
          <ListRow
            icon="person-add-outline"
            title={t('staff.assign.action')}
            trailing={<ProBadge />}
            onPress={openPicker}
          />
        ) : (
          renderAssignee()
        )}
      </RowGroup>
    </Section>
  );
}
