import type { Language } from '../../domain/language';
import { createPollConfig, type ApiClient, type PollRequest } from '../client';
import { notificationPageSchema, type NotificationPage } from './notifications.types';

export async function putNotificationRegistration(
  client: ApiClient,
  language: Language,
): Promise<void> {
  await client.put('/notifications/registration', { language });
}

export async function getNotificationPage(
  client: ApiClient,
  poll: PollRequest,
): Promise<NotificationPage> {
  const { data } = await client.get('/notifications', createPollConfig(poll));
  return notificationPageSchema.parse(data);
}
