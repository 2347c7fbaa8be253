import type { ApiClient } from '../client';
import {
  accountSchema,
  sessionSchema,
  type Account,
  type CodeRequest,
  type Session,
  type VerifyRequest,
} from './auth.types';

export async function postCodeRequest(client: ApiClient, request: CodeRequest): Promise<void> {
  await client.post('/auth/code', request);
}

export async function postVerification(
  client: ApiClient,
  request: VerifyRequest,
): Promise<Session> {
  const { data } = await client.post('/auth/verify', request);
  return sessionSchema.parse(data);
}

export async function postSignOut(client: ApiClient): Promise<void> {
  await client.post('/auth/sign-out');
}

export async function getAccount(client: ApiClient): Promise<Account> {
  const { data } = await client.get('/account');
  return accountSchema.parse(data);
}

export async function deleteAccount(client: ApiClient): Promise<void> {
  await client.delete('/account');
}
