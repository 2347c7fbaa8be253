import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createFakeCloudStorage, type FakeCloudStorage } from '../../test/fakes/cloudStorage';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Serves one in-memory iCloud container on loopback, which browser previews share. */
export async function startDriveServer(port: number): Promise<Server> {
  const storage = createFakeCloudStorage();
  const server = createServer((request, response) => {
    const { origin = '' } = request.headers;
    if (LOCAL_ORIGIN_PATTERN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
      response.setHeader('Access-Control-Allow-Methods', 'GET, PUT, DELETE');
    }
    handleRequest(storage, request, response).catch(() => response.writeHead(500).end());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}

async function handleRequest(
  storage: FakeCloudStorage,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const path = (request.url ?? '/').slice(1);
  if (request.method === 'GET' && path.endsWith('/')) {
    response.end(JSON.stringify(await storage.listFiles(path.slice(0, -1))));
    return;
  }
  if (request.method === 'PUT') await storage.writeFile(path, await buffer(request));
  if (request.method === 'DELETE') await storage.deletePath(path);
  const content = request.method === 'GET' ? storage.files.get(path) : undefined;
  // A missing file is 204, since browsers log each 404 as an error.
  response.writeHead(content ? 200 : 204).end(content);
}
