import { once } from 'node:events';

import { createCoachClient } from '@/services/coachClient';

import { sendCompletion, startFakeModelEndpoint } from '../../dev/fakeModelEndpoint';
import { spawnServer, waitForOutput, waitForServerUrl } from '../../dev/serverProcess';
import { createDeferred } from '../support/deferred';
import { buildRequest, MODEL_REPLY, registerCleanup } from './testServer';

jest.setTimeout(30_000);

async function startProcess(environment) {
  const modelResponse = createDeferred();
  const model = await startFakeModelEndpoint((_request, response) =>
    modelResponse.resolve(response),
  );
  registerCleanup(model.close);

  const server = spawnServer({ ...model.environment, ...environment });
  registerCleanup(() => server.kill('SIGKILL'));

  let output = '';
  server.stdout.on('data', (chunk) => (output += chunk));
  server.stderr.on('data', (chunk) => (output += chunk));
  const exit = once(server, 'close').then(([exitCode]) => ({ exitCode, output }));

  return { server, exit, pendingModelResponse: modelResponse.promise };
}

async function startServerWithPendingRequest(environment) {
  const { server, exit, pendingModelResponse } = await startProcess(environment);
  const url = await waitForServerUrl(server);
  const reply = createCoachClient(url)
    .send(buildRequest({ message: 'confidential' }))
    .catch((error) => error);

  return { server, exit, url, reply, modelResponse: await pendingModelResponse };
}

async function sendSigterm(server) {
  server.kill('SIGTERM');
  await waitForOutput(server, /draining/);
}

describe('server process', () => {
  test('exits with code 1 and names a missing variable', async () => {
    const { exit } = await startProcess({ COACH_MODEL_NAME: '' });

    expect(await exit).toEqual({
      exitCode: 1,
      output: expect.stringContaining('COACH_MODEL_NAME: must be set'),
    });
  });

  test('finishes a request in flight after SIGTERM, then exits with code 0', async () => {
    const { server, exit, reply, modelResponse } = await startServerWithPendingRequest();

    await sendSigterm(server);
    sendCompletion(modelResponse, MODEL_REPLY);

    expect(await reply).toEqual({ text: MODEL_REPLY });
    expect((await exit).exitCode).toBe(0);
  });

  test('refuses new connections after SIGTERM', async () => {
    const { server, url } = await startServerWithPendingRequest();

    await sendSigterm(server);

    await expect(fetch(`${url}/health`)).rejects.toHaveProperty('cause.code', 'ECONNREFUSED');
  });

  test('logs an upstream status without the key, the message or the error body', async () => {
    const { server, exit, modelResponse } = await startServerWithPendingRequest({
      OPENAI_LOG: 'debug',
    });

    modelResponse.writeHead(401).end('Incorrect key fake-api-key');
    await sendSigterm(server);

    const { output } = await exit;
    expect(output).toContain('upstream status: 401');
    expect(output).not.toMatch(/fake-api-key|confidential|Incorrect/);
  });
});
