import { screen } from 'expo-router/testing-library';

import { CoachRateLimitError, createCoachClient } from '@/services/coachClient';

import {
  INPUT_LABEL,
  OFFLINE_MESSAGE,
  openCoach,
  QUESTION,
  rejectRequest,
  REPLY,
  resolveRequest,
  send,
  sendMessage,
} from '../support/coachScreen';
import { failWrites } from '../support/familyPhone';
import {
  advanceTimers,
  enterText,
  getControl,
  getGroup,
  getHeading,
  pressControl,
  pressControlsConcurrently,
  relaunchApp,
} from '../support/renderApp';
import { listAnnouncements, SAVE_ERROR_TITLE } from '../support/screenText';

const SENDING_MESSAGE = 'Thinking it through…';
const FAILURE_MESSAGE = 'Couldn’t reach the coach';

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

  test('each bubble is spoken with its speaker', async () => {
    await openCoach();
    await sendMessage();

    await resolveRequest();

    expect(getGroup(`You: ${QUESTION}`)).toBeOnTheScreen();
    expect(getGroup(`Coach: ${REPLY}`)).toBeOnTheScreen();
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

  test('a rate limit labels only the message that received the 429', async () => {
    await openCoach();
    await sendMessage();
    await rejectRequest();
    await sendMessage('And at night?');

    await rejectRequest(new CoachRateLimitError());

    // The list is inverted, so the newest message is first in the tree.
    const [newestAlert, oldestAlert] = screen.getAllByRole('alert');
    expect(newestAlert).toHaveTextContent(/^Too many messages for now/);
    expect(oldestAlert).toHaveTextContent(FAILURE_MESSAGE);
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
