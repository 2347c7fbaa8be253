import { hasErrorCode } from '../../api/client';
import {
  deleteInvite,
  deleteMember,
  getStaffList,
  patchMember,
  postInvite,
} from '../../api/staff/staff.api';
import type { Invite, PermissionsUpdate, StaffList } from '../../api/staff/staff.types';
import { assignOrders, queryOpenJobs, type Assignment } from '../../db/assignments';
import type { Transaction } from '../../db/database';
import { readSetting, writeSetting } from '../../db/deviceSettings';
import { markOpenJobsPending } from '../../db/publishedJobs';
import { STAFF_LIST_SETTING } from '../../db/staffState';
import { registerShop } from './registration';
import type { StaffLink } from './staffLink';

export async function fetchStaffList(link: StaffLink): Promise<StaffList> {
  const staffList = await getStaffList(link.client);
  await link.write((transaction) => updateStaffList(transaction, () => staffList));
  return staffList;
}

export async function createInvite(link: StaffLink): Promise<Invite> {
  // The server must know of a plan that was renewed a moment ago.
  await registerShop(link);
  const invite = await postInvite(link.client);
  await link.write((transaction) =>
    updateStaffList(transaction, ({ members, invites }) => ({
      members,
      invites: [invite, ...invites.filter(({ code }) => code !== invite.code)],
    })),
  );
  return invite;
}

export async function revokeInvite(link: StaffLink, code: string): Promise<void> {
  await deleteInvite(link.client, code);
  await link.write((transaction) =>
    updateStaffList(transaction, ({ members, invites }) => ({
      members,
      invites: invites.filter((invite) => invite.code !== code),
    })),
  );
}

export async function updatePermissions(
  link: StaffLink,
  { memberId, update }: { memberId: string; update: PermissionsUpdate },
): Promise<void> {
  const updatedMember = await patchMember(link.client, memberId, update);
  await link.write((transaction) =>
    updateStaffList(transaction, ({ members, invites }) => ({
      members: members.map((member) => (member.id === memberId ? updatedMember : member)),
      invites,
    })),
  );
}

/** Ends the member's access, and gives their open jobs to `successor`. */
export async function removeMember(
  link: StaffLink,
  { memberId, successor }: { memberId: string; successor: Assignment['assignee'] },
): Promise<void> {
  await deleteMember(link.client, memberId).catch((error: unknown) => {
    // An earlier attempt succeeded but its reply was lost, or the member has just left.
    if (!hasErrorCode(error, 'staff_not_found')) throw error;
  });
  await link.write(async (transaction) => {
    const jobs = await queryOpenJobs(transaction, memberId);
    await assignOrders(transaction, { orderIds: jobs.map((job) => job.id), assignee: successor });
    await updateStaffList(transaction, ({ members, invites }) => ({
      members: members.map((member) =>
        member.id === memberId ? { ...member, active: false } : member,
      ),
      invites,
    }));
  });
}

async function updateStaffList(
  transaction: Transaction,
  update: (staffList: StaffList) => StaffList,
): Promise<void> {
  const previousList = (await readSetting(transaction, STAFF_LIST_SETTING)) ?? {
    members: [],
    invites: [],
  };
  const staffList = update(previousList);
  await writeSetting(transaction, STAFF_LIST_SETTING, staffList);

  // A job carries prices only with the permission, so granting it publishes the jobs again.
  for (const member of staffList.members.filter(({ canSendInvoice }) => canSendInvoice)) {
    const previousMember = previousList.members.find(({ id }) => id === member.id);
    if (!previousMember?.canSendInvoice) await markOpenJobsPending(transaction, member.id);
  }
}
