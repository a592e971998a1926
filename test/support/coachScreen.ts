import { createDeferred } from './deferred';
import { enterText, pressControl, renderAppWithFamily, runAndFlush } from './renderApp';

export const INPUT_LABEL = 'Message to the coach';
export const QUESTION = 'She refuses to sit on the potty';
export const REPLY = 'Offer one small choice.';
export const OFFLINE_MESSAGE = 'The coach needs a connection. Scripts work offline.';

let pendingRequest;
export const send = jest.fn(() => {
  pendingRequest = createDeferred();
  return pendingRequest.promise;
});

/** Each request stays pending until `resolveRequest` or `rejectRequest`. */
export function openCoach(options?) {
  return renderAppWithFamily('/coach', { services: { coachClient: { send } }, ...options });
}

export function resolveRequest(text = REPLY) {
  return runAndFlush(() => pendingRequest.resolve({ text }));
}

export function rejectRequest(error = new Error('Network request failed')) {
  return runAndFlush(() => pendingRequest.reject(error));
}

export async function sendMessage(text = QUESTION) {
  await enterText(INPUT_LABEL, text);
  await pressControl('Send');
}
