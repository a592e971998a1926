import { screen } from 'expo-router/testing-library';

import { CoachRateLimitError, createCoachClient } from '@/services/coachClient';

import { createDeferred } from '../support/deferred';
import { failWrites } from '../support/familyPhone';
import {
  advanceTimers,
  enterText,
  getControl,
  getHeading,
  pressControl,
  pressControlsConcurrently,
  relaunchApp,
  renderAppWithFamily,
  runAndFlush,
} from '../support/renderApp';
import {
  listAnnouncements,
  listHeadings,
  listLabels,
  SAVE_ERROR_TITLE,
} from '../support/screenText';

const INPUT_LABEL = 'Message to the coach';
const QUESTION = 'She refuses to sit on the potty';
const REPLY = 'Offer one small choice.';
const SENDING_MESSAGE = 'Thinking it through…';
const FAILURE_MESSAGE = 'Couldn’t reach the coach';
const OFFLINE_MESSAGE = 'The coach needs a connection. Scripts work offline.';

let pendingRequest;
const send = jest.fn(() => {
  pendingRequest = createDeferred();
  return pendingRequest.promise;
});

/** Each request stays pending until `resolveRequest` or `rejectRequest`. */
function openCoach(options?) {
  return renderAppWithFamily('/coach', { services: { coachClient: { send } }, ...options });
}

function resolveRequest(text = REPLY) {
  return runAndFlush(() => pendingRequest.resolve({ text }));
}

function rejectRequest(error = new Error('Network request failed')) {
  return runAndFlush(() => pendingRequest.reject(error));
}

async function sendMessage(text = QUESTION) {
  await enterText(INPUT_LABEL, text);
  await pressControl('Send');
}

describe('empty conversation', () => {
  test('says what is sent and what is not', async () => {
    await openCoach();

    expect(
      screen.getByText(/receives your last few messages.*stay on this phone/),
    ).toBeOnTheScreen();
  });

  test('sends a starter question with one tap', async () => {
    const starter = 'My child won’t sit on the potty. What can I say?';
    await openCoach();

    await pressControl(starter);

    expect(send.mock.lastCall[0].message).toBe(starter);
    expect(screen.getByText(SENDING_MESSAGE)).toBeOnTheScreen();
  });
});

describe('composer', () => {
  test('blocks a message of only whitespace', async () => {
    await openCoach();

    await sendMessage(' \n ');

    expect(getControl('Send')).toBeDisabled();
    expect(send).not.toHaveBeenCalled();
  });

  test('shows a counter only near the limit, and accepts 1,000 characters', async () => {
    await openCoach();
    await enterText(INPUT_LABEL, QUESTION);
    expect(screen.queryByText(/\/1000$/)).toBeNull();

    await enterText(INPUT_LABEL, 'a'.repeat(1000));

    expect(screen.getByText('1000/1000')).toBeOnTheScreen();
    expect(getControl('Send')).toBeEnabled();
  });

  test('shows an error and disables Send at 1,001 characters', async () => {
    await openCoach();

    await enterText(INPUT_LABEL, 'a'.repeat(1001));

    expect(screen.getByRole('alert')).toHaveTextContent(/^Use 1,?000 characters or fewer/);
    expect(getControl('Send')).toBeDisabled();
  });
});

describe('sending', () => {
  test('shows the message and a pending reply, and clears the draft', async () => {
    await openCoach();

    await sendMessage();

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText(SENDING_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('');
  });

  test('sends one request on a double tap', async () => {
    await openCoach();
    await enterText(INPUT_LABEL, QUESTION);

    await pressControlsConcurrently('Send', 'Send');

    expect(send).toHaveBeenCalledTimes(1);
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  });

  test('disables Send for the next draft until the reply arrives', async () => {
    await openCoach();
    await sendMessage();

    await enterText(INPUT_LABEL, 'And at night?');
    expect(getControl('Send')).toBeDisabled();
    await resolveRequest();

    expect(getControl('Send')).toBeEnabled();
  });
});

describe('reply', () => {
  test('replaces the pending state and is announced', async () => {
    await openCoach();
    await sendMessage();

    await resolveRequest();

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(screen.queryByText(SENDING_MESSAGE)).toBeNull();
    expect(listAnnouncements()).toEqual([REPLY]);
  });

  test('renders as plain text', async () => {
    await openCoach();
    await sendMessage();

    await resolveRequest('**Wait** and [breathe](calm)');

    expect(screen.getByText('**Wait** and [breathe](calm)')).toBeOnTheScreen();
  });

  test('the chat shows the name where the request and the reply have [child]', async () => {
    await openCoach();

    await sendMessage('Mia says no');
    await resolveRequest('Give [child] time.');

    expect(send.mock.lastCall[0].message).toBe('[child] says no');
    expect(screen.getByText('Mia says no')).toBeOnTheScreen();
    expect(screen.getByText('Give Mia time.')).toBeOnTheScreen();
  });
});

describe('failure', () => {
  test('Retry resends the same request and adds no second bubble', async () => {
    await openCoach();
    await sendMessage();
    await rejectRequest();
    expect(screen.getByRole('alert')).toHaveTextContent(FAILURE_MESSAGE);

    await pressControl('Retry');
    await resolveRequest();

    expect(send.mock.calls[1][0]).toEqual(send.mock.calls[0][0]);
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an unreachable server does not show the offline message', async () => {
    await openCoach();
    await sendMessage();

    await rejectRequest();

    expect(getControl('Retry')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  test('the real client fails the message after 30 seconds without a response', async () => {
    const fetchMock = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    await openCoach({ services: { coachClient: createCoachClient('https://coach.invalid') } });
    await sendMessage();

    await advanceTimers(29_999);
    expect(screen.getByText(SENDING_MESSAGE)).toBeOnTheScreen();
    await advanceTimers(1);

    expect(getControl('Retry')).toBeOnTheScreen();
    fetchMock.mockRestore();
  });

  test('a rate limit has its own message', async () => {
    await openCoach();
    await sendMessage();

    await rejectRequest(new CoachRateLimitError());

    expect(screen.getByRole('alert')).toHaveTextContent(/^Too many messages for now/);
  });

  test('a message that cannot be saved stays in the composer and is not sent', async () => {
    failWrites(await openCoach());

    await sendMessage();

    expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(QUESTION);
    expect(send).not.toHaveBeenCalled();
  });

  test('a reply that cannot be saved can be requested again', async () => {
    const phone = await openCoach();
    await sendMessage();
    const endFailure = failWrites(phone);
    await resolveRequest();
    endFailure();

    await pressControl('Retry');
    await resolveRequest();

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('keeps the history and the draft, and sends nothing', async () => {
    const phone = await openCoach();
    await sendMessage();
    await resolveRequest();
    await enterText(INPUT_LABEL, 'And at night?');

    await runAndFlush(() => phone.setOnline(false));
    await pressControl('Send');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('And at night?');
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('ends when the connection returns', async () => {
    const phone = await openCoach();
    await runAndFlush(() => phone.setOnline(false));
    await enterText(INPUT_LABEL, QUESTION);

    await runAndFlush(() => phone.setOnline(true));

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
    expect(getControl('Send')).toBeEnabled();
  });

  test('the medical notice opens the pediatrician guide', async () => {
    const phone = await openCoach();
    await runAndFlush(() => phone.setOnline(false));

    await pressControl(/not medical advice/, 'link');

    expect(getHeading('When to call the pediatrician')).toBeOnTheScreen();
  });

  test('a draft with a warning sign shows the pediatrician card', async () => {
    const phone = await openCoach();
    await runAndFlush(() => phone.setOnline(false));

    await enterText(INPUT_LABEL, 'There is blood in her pee');

    expect(getHeading('Call the pediatrician today')).toBeOnTheScreen();
  });
});

test('a build without a coach server says so, disables Send and offers Scripts', async () => {
  await openCoach({ services: { coachClient: null } });

  await enterText(INPUT_LABEL, QUESTION);

  expect(screen.getByText(/^The coach is unavailable/)).toBeOnTheScreen();
  expect(getControl('Send')).toBeDisabled();
  expect(getControl('Open Scripts')).toBeOnTheScreen();
});

describe('help without a reply', () => {
  test('a failed message links to its matching script', async () => {
    await openCoach();
    await sendMessage();
    await rejectRequest();

    await pressControl('Script: Refusing to sit');

    expect(getHeading('Refusing to sit')).toBeOnTheScreen();
  });

  test('an ordinary message shows no warning card', async () => {
    await openCoach();

    await sendMessage();

    expect(listHeadings()).toEqual(['Coach']);
  });

  test.each([
    ['She is hard to wake and her lips are blue', 'Get emergency care now'],
    ['I am afraid I will hurt my child', 'Step away and get help now'],
    ['It burns when she pees', 'Call the pediatrician today'],
    ['She has not pooped for four days', 'Check with the pediatrician'],
  ])('"%s" shows and announces "%s" before any reply', async (message, expectedTitle) => {
    await openCoach();

    await sendMessage(message);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([expectedTitle]);
  });

  test('a warning card stays after a reassuring reply and opens the guide', async () => {
    await openCoach();
    await sendMessage('There is blood in her pee');
    await resolveRequest('That is nothing to worry about.');

    await pressControl('When to call the pediatrician');

    expect(getHeading('Call today')).toBeOnTheScreen();
  });

  test('a warning sign is matched before the name is redacted', async () => {
    await openCoach({ profile: { name: 'Blue' } });

    await sendMessage('Her lips are blue');

    expect(send.mock.lastCall[0].message).toBe('Her lips are [child]');
    expect(getHeading('Get emergency care now')).toBeOnTheScreen();
  });

  test.each([
    ['US', '911', ['Call 911']],
    ['JP', 'your local emergency number', []],
  ])(
    'the emergency card in region %s says to call %s',
    async (regionCode, number, expectedLabels) => {
      await openCoach({ deviceSettings: { regionCode } });

      await sendMessage('She is having a seizure');

      expect(screen.getByText(`call ${number}.`, { exact: false })).toBeOnTheScreen();
      expect(listLabels(/^Call /)).toEqual(expectedLabels);
    },
  );
});

describe('New conversation', () => {
  test('deletes the messages and ignores a late reply', async () => {
    await openCoach();
    await sendMessage();

    await pressControl('New conversation');
    await pressControl('Start fresh');
    await resolveRequest();

    expect(getHeading('What’s going on right now?')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(screen.queryByText(REPLY)).toBeNull();
  });

  test('keeps the messages when the confirmation is cancelled', async () => {
    await openCoach();
    await sendMessage();

    await pressControl('New conversation');
    await pressControl('Cancel');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });
});

describe('restart', () => {
  test('keeps the conversation', async () => {
    const phone = await openCoach();
    await sendMessage();
    await resolveRequest();

    await relaunchApp(phone, '/coach');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  test('turns a pending message into a failed one with Retry', async () => {
    const phone = await openCoach();
    await sendMessage();

    await relaunchApp(phone, '/coach');

    expect(screen.getByRole('alert')).toHaveTextContent(FAILURE_MESSAGE);
    expect(getControl('Retry')).toBeOnTheScreen();
  });

  test('does not announce the emergency card of an answered message again', async () => {
    const phone = await openCoach();
    await sendMessage('She is having a seizure');
    await resolveRequest();

    await relaunchApp(phone, '/coach');

    expect(listAnnouncements()).toEqual(['Get emergency care now', REPLY]);
  });
});
