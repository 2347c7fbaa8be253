import { accountSchema, type Account } from '../auth/auth.types';
import type { ApiClient } from '../client';
import {
  inviteSchema,
  staffListSchema,
  staffMemberSchema,
  type Invite,
  type PermissionsUpdate,
  type RedeemRequest,
  type ShopRegistration,
  type StaffList,
  type StaffMember,
} from './staff.types';

export async function putShop(client: ApiClient, registration: ShopRegistration): Promise<Account> {
  const { data } = await client.put('/shop', registration);
  return accountSchema.parse(data);
}

export async function postInvite(client: ApiClient): Promise<Invite> {
  const { data } = await client.post('/invites', {});
  return inviteSchema.parse(data);
}

export async function deleteInvite(client: ApiClient, code: string): Promise<void> {
  await client.delete(`/invites/${code}`);
}

export async function postRedemption(client: ApiClient, request: RedeemRequest): Promise<Account> {
  const { data } = await client.post('/invites/redeem', request);
  return accountSchema.parse(data);
}

export async function getStaffList(client: ApiClient): Promise<StaffList> {
  const { data } = await client.get('/staff');
  return staffListSchema.parse(data);
}

export async function patchMember(
  client: ApiClient,
  memberId: string,
  update: PermissionsUpdate,
): Promise<StaffMember> {
  const { data } = await client.patch(`/staff/${memberId}`, update);
  return staffMemberSchema.parse(data);
}

export async function deleteMember(client: ApiClient, memberId: string): Promise<void> {
  await client.delete(`/staff/${memberId}`);
}
