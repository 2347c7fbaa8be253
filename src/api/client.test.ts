import { AxiosError, type AxiosAdapter } from 'axios';

import { createNodeServerConnection } from '../../test/fakes/nodeServerConnection';
import { createApiClient } from './client';

function createFailingClient(url: string | null = 'https://posybook.test') {
  const adapter = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>((config) =>
    Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
  );
  return {
    adapter,
    client: createApiClient({ ...createNodeServerConnection(url), adapter }, 'token-1'),
  };
}

test('a request carries the bearer token', async () => {
  const { adapter, client } = createFailingClient();

  await expect(client.post('/invites')).rejects.toMatchObject({ code: 'unreachable' });

  expect(adapter.mock.calls[0]?.[0].headers).toMatchObject({ Authorization: 'Bearer token-1' });
});

test('a request has a 15 s timeout', async () => {
  const { adapter, client } = createFailingClient();

  await expect(client.post('/invites')).rejects.toMatchObject({ code: 'unreachable' });

  expect(adapter.mock.calls[0]?.[0].timeout).toBe(15_000);
});

test.each([
  ['get', 2],
  ['post', 1],
])('after a network error, %s has been attempted %i times', async (method, attemptCount) => {
  const { adapter, client } = createFailingClient();

  await expect(client.request({ method, url: '/jobs' })).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(adapter).toHaveBeenCalledTimes(attemptCount);
});

test('without a server address nothing is sent', async () => {
  const { adapter, client } = createFailingClient(null);

  await expect(client.get('/jobs')).rejects.toMatchObject({ code: 'server_not_configured' });

  expect(adapter).not.toHaveBeenCalled();
});
