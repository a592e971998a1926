import { CoachRateLimitError } from '@/services/coachClient';

import { spyOnConsoleError } from '../support/consoleError';
import { createDatabasePath, readDatabaseFiles } from '../support/databaseInspection';
import {
  completeDays,
  createTestApp,
  deferCoachReply,
  flushPromises,
  relaunchTestApp,
  sendFailingMessage,
} from '../support/testApp';

let app;
let send;

beforeEach(async () => {
  app = await createTestApp({ profile: { name: 'Mia' } });
  send = app.phone.services.coachClient.send;
});

function listStoredMessages() {
  return app.phone.database.sqlite
    .all('SELECT status, text FROM coachMessages ORDER BY sequenceNumber')
    .map(({ status, text }) => `${status}: ${text}`);
}

function retryFirstMessage() {
  return app.coach.retryMessage(app.getRecords().coachMessages[0].id);
}

async function sendPendingMessage(text) {
  const reply = deferCoachReply(app);
  void app.coach.sendMessage(text);
  await flushPromises();
  return { ...reply, signal: send.mock.lastCall[1] };
}

describe('sendMessage', () => {
  test('stores the message as typed, followed by its reply', async () => {
    await app.coach.sendMessage('Mia cries');

    expect(listStoredMessages()).toEqual(['sent: Mia cries', 'sent: A calm reply.']);
  });

  test('clears the draft before the reply arrives', async () => {
    app.coach.setDraft('Help');

    await sendPendingMessage('Help');

    expect(app.coach.state.getState().draft).toBe('');
  });

  test('keeps the draft and sends nothing when the message cannot be saved', async () => {
    spyOnConsoleError();
    app.coach.setDraft('Help');
    app.phone.database.setFailurePredicate((sql) => sql === 'COMMIT');

    await app.coach.sendMessage('Help');

    expect(app.coach.state.getState().draft).toBe('Help');
    expect(send).not.toHaveBeenCalled();
  });

  test('marks the message failed and stays online when the server is unreachable', async () => {
    await sendFailingMessage(app, 'Help');

    expect(listStoredMessages()).toEqual(['failed: Help']);
    expect(app.device.state.getState().isOnline).toBe(true);
  });

  test('sets rateLimitedMessageId after a 429', async () => {
    send.mockRejectedValueOnce(new CoachRateLimitError());

    await app.coach.sendMessage('Help');

    expect(app.coach.state.getState().rateLimitedMessageId).toBe(
      app.getRecords().coachMessages[0].id,
    );
  });

  test('sends once on a double tap', async () => {
    await Promise.all([app.coach.sendMessage('Help'), app.coach.sendMessage('Help')]);

    expect(send).toHaveBeenCalledTimes(1);
    expect(listStoredMessages()).toEqual(['sent: Help', 'sent: A calm reply.']);
  });

  test('marks an earlier message failed when its reply could not be saved', async () => {
    spyOnConsoleError();
    app.phone.database.setFailurePredicate((sql) => sql.includes(`SET status = 'sent'`));
    await app.coach.sendMessage('First');

    await sendPendingMessage('Second');

    expect(listStoredMessages()).toEqual(['failed: First', 'sending: Second']);
  });
});

test('a launch marks a sending message failed', async () => {
  await sendPendingMessage('Help');

  app = await relaunchTestApp(app);

  expect(app.getRecords().coachMessages).toMatchObject([{ text: 'Help', status: 'failed' }]);
});

describe('retryMessage', () => {
  test('sends the original request after a relaunch with another day, age and language', async () => {
    await sendFailingMessage(app, 'Mia cries');
    const [originalRequest] = send.mock.lastCall;
    await app.coach.sendMessage('Another question');
    await completeDays(app, 1);
    await app.actions.saveChildProfile({ ...app.getRecords().child, name: 'Leo', ageYears: 5 });
    await app.actions.saveSettings({ language: 'fr' });
    app = await relaunchTestApp(app);

    await retryFirstMessage();

    expect(send.mock.calls[2][0]).toEqual(originalRequest);
  });

  test('adds no second message when it fails again', async () => {
    await sendFailingMessage(app, 'Help');
    send.mockRejectedValueOnce(new Error('Network request failed'));

    await retryFirstMessage();

    expect(listStoredMessages()).toEqual(['failed: Help']);
  });

  test('moves the message to the end, directly before its reply', async () => {
    await sendFailingMessage(app, 'First');
    await sendFailingMessage(app, 'Second');

    await retryFirstMessage();

    expect(listStoredMessages()).toEqual(['failed: Second', 'sent: First', 'sent: A calm reply.']);
  });

  test('does nothing while another request is in flight', async () => {
    await sendFailingMessage(app, 'First');
    await sendPendingMessage('Second');

    await retryFirstMessage();

    expect(listStoredMessages()).toEqual(['failed: First', 'sending: Second']);
  });

  test('sends nothing offline', async () => {
    await sendFailingMessage(app, 'Help');
    app.phone.setOnline(false);

    await retryFirstMessage();

    expect(send).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['startNewConversation', () => app.coach.startNewConversation()],
  ['deleteAllData', () => app.session.deleteAllData()],
])('%s', (_name, clearConversation) => {
  test('aborts the request in flight', async () => {
    const { signal } = await sendPendingMessage('Help');

    await clearConversation();

    expect(signal.aborted).toBe(true);
  });

  test.each([
    ['reply', (request) => request.resolve({ text: 'A late reply.' })],
    ['failure', (request) => request.reject(new Error('POST /coach was aborted'))],
  ])('leaves no message and no error after a late %s', async (_outcome, settleRequest) => {
    await app.coach.sendMessage('First');
    const request = await sendPendingMessage('Second');

    void clearConversation();
    settleRequest(request);
    await flushPromises();

    expect(listStoredMessages()).toEqual([]);
    expect(app.getSnackbar()).toBeNull();
  });
});

test('startNewConversation leaves no message text in the database files', async () => {
  const texts = ['She hides under the piano', 'A calm reply.'];
  const databasePath = createDatabasePath();
  function listTextsOnDisk() {
    const bytes = Buffer.concat(Object.values(readDatabaseFiles(databasePath)));
    return texts.filter((text) => bytes.includes(text));
  }
  app = await createTestApp({ databasePath });
  await app.coach.sendMessage(texts[0]);
  expect(listTextsOnDisk()).toEqual(texts);

  await app.coach.startNewConversation();

  expect(listTextsOnDisk()).toEqual([]);
});

test('a late failure of an aborted request leaves the next request in flight', async () => {
  const abortedRequest = await sendPendingMessage('First');
  await app.coach.startNewConversation();
  await sendPendingMessage('Second');

  abortedRequest.reject(new Error('POST /coach was aborted'));
  await flushPromises();

  expect(listStoredMessages()).toEqual(['sending: Second']);
  expect(app.coach.state.getState().requestController).not.toBeNull();
});
