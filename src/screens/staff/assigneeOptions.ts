import type { TFunction } from 'i18next';

import type { DialogOption } from '../../components/DialogProvider';
import type { RosterMember } from '../../store/staffRoster';

/** Each member, then the owner, whose value is null. */
export function listAssigneeOptions(
  members: readonly RosterMember[],
  t: TFunction,
  selectedId?: string | null,
): DialogOption<RosterMember | null>[] {
  return [
    ...members.map((member): DialogOption<RosterMember> => ({
      value: member,
      title: member.displayName,
      subtitle: t('staff.list.openJobs', { count: member.openJobCount }),
      icon: 'person-outline',
      isSelected: member.id === selectedId,
    })),
    {
      value: null,
      title: t('staff.assign.owner'),
      icon: 'storefront-outline',
      tone: 'neutral',
      isSelected: selectedId === null,
    },
  ];
}
