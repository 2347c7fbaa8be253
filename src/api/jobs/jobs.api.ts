import { createPollConfig, type ApiClient, type PollRequest } from '../client';
import {
  commandOutcomeSchema,
  eventPageSchema,
  jobListSchema,
  publicationResultSchema,
  type CommandOutcome,
  type EventPage,
  type JobCommand,
  type JobList,
  type JobPublication,
  type PublicationResult,
} from './jobs.types';

export async function putJob(
  client: ApiClient,
  orderId: string,
  publication: JobPublication,
): Promise<PublicationResult> {
  const { data } = await client.put(`/jobs/${orderId}`, publication);
  return publicationResultSchema.parse(data);
}

export async function deleteJob(client: ApiClient, orderId: string): Promise<void> {
  await client.delete(`/jobs/${orderId}`);
}

export async function getJobList(client: ApiClient, poll: PollRequest): Promise<JobList> {
  const { data } = await client.get('/jobs', createPollConfig(poll));
  return jobListSchema.parse(data);
}

export async function postCommand(
  client: ApiClient,
  orderId: string,
  command: JobCommand,
): Promise<CommandOutcome> {
  const { data } = await client.post(`/jobs/${orderId}/events`, command);
  return commandOutcomeSchema.parse(data);
}

export async function getEventPage(client: ApiClient, poll: PollRequest): Promise<EventPage> {
  const { data } = await client.get('/events', createPollConfig(poll));
  return eventPageSchema.parse(data);
}
