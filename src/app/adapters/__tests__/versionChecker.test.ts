/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createUpdateChecker } from '@/features/check-update';
import { createDeviceState } from '@test/fakes/deviceState';
import { FakeServices } from '@test/fakes/FakeServices';

import { createVersionChecker } from '../createVersionChecker';

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/latest.json`;
}

function createBody(version) {
  return JSON.stringify({ version, storeUrl: 'https://store.example/nawa' });
}

beforeAll(() => {
  // In Node, axios would send the request through a proxy from the environment.
  process.env.no_proxy = '127.0.0.1';
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it.each([
  ['2.0.0', '2.0.0'],
  ['1.10.0', '1.10.0'],
  ['1.9.0', undefined],
  ['1.8.12', undefined],
])('with 1.9.0 installed and %s published, offers %s', async (version, expectedVersion) => {
  const url = await startServer((_request, response) => response.end(createBody(version)));
  const checker = createUpdateChecker({
    ...new FakeServices(createDeviceState({ nowMs: 0 })),
    versionChecker: createVersionChecker(url),
    deviceInfo: { getAppVersion: () => '1.9.0' },
  });

  await checker.checkVersion();

  expect(checker.availableRelease.getState()?.version).toBe(expectedVersion);
});

it.each([
  ['an HTML page', 200, '<html>Sign in to the network</html>', /Expected object/],
  ['an invalid version', 200, createBody('latest'), /version/],
  ['an error status', 503, createBody('2.0.0'), /503/],
])('rejects %s', async (_name, statusCode, body, message) => {
  const url = await startServer((_request, response) => response.writeHead(statusCode).end(body));

  await expect(createVersionChecker(url).check()).rejects.toThrow(message);
});

it('rejects when the server does not answer within the timeout', async () => {
  const url = await startServer(() => undefined);

  await expect(createVersionChecker(url, 50).check()).rejects.toThrow(/timeout/);
});

it('sends one GET with nothing about the user', async () => {
  const requests = [];
  const url = await startServer((request, response) => {
    requests.push({ method: request.method, url: request.url, headers: { ...request.headers } });
    response.end(createBody('1.0.0'));
  });

  await createVersionChecker(url).check();

  expect(requests).toEqual([
    {
      method: 'GET',
      url: '/latest.json',
      headers: {
        accept: expect.any(String),
        'accept-encoding': expect.any(String),
        'accept-language': '*',
        connection: expect.any(String),
        host: expect.any(String),
        'user-agent': 'Nawa',
      },
    },
  ]);
});
