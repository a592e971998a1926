import { expect, type Request } from '@playwright/test';

import { CHILD_PLACEHOLDER } from '@/lib/coachRequest';

import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import {
  completeChildSetup,
  openBrief,
  openEventForm,
  openGuide,
  openHealthSummary,
  openScript,
  openSettingsRow,
  searchScripts,
  sendCoachMessage,
} from '../support/flows';

const CHILD_NAME = 'Philippa';
const STATIC_FILE_PATTERN = /^GET \/(|favicon\.ico|preview\.css|(_expo\/static|assets)\/[^?]+)$/;

/** Selects the real coach client, with the preview's own origin as its server. */
async function launchWithCoachRoute(app: AppDriver, baseUrl: string | undefined): Promise<void> {
  await app.page.route('/coach', (route) =>
    route.fulfill({ json: { text: `Give ${CHILD_PLACEHOLDER} some time.` } }),
  );
  await app.launch({ coachUrl: baseUrl, notificationPermission: 'granted' });
  await completeChildSetup(app, CHILD_NAME);
  await app.toggleSwitch(app.t('moments.presets.wake'));
  await app.pressButton(app.t('setup.finish'));
}

async function askCoach(app: AppDriver, text: string): Promise<Request> {
  const request = app.page.waitForRequest('/coach');
  await app.openTab('coach');
  await sendCoachMessage(app, text);
  await app.waitForText(`Give ${CHILD_NAME} some time.`);
  return request;
}

async function visitEveryFeature(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.pressButton(t('quickLog.buttons.pee'));
  await app.pressButton(t('today.markDone'));
  await app.pressButton(t('rewards.title'));
  await app.pressButton(t('common.back'));

  await openEventForm(app);
  await app.pressButton(t('common.save'));
  await openHealthSummary(app);
  await app.pressButton(t('common.share'));
  await app.closeDialog();
  await app.pressButton(t('common.back'));

  await openScript(app, 'accidents');
  await app.pressButton(t('scripts.addFavorite'));
  await app.pressButton(t('common.back'));
  await openGuide(app, 'pediatrician');
  await app.pressButton(t('common.back'));
  await searchScripts(app, t('scripts.noResults.examples.poop'));
  await openBrief(app);
  await app.pressButton(t('common.print'));
  await app.closeDialog();
  await app.pressButton(t('common.back'));

  await askCoach(app, t('coach.starters.refusal'));

  await app.openTab('today');
  await openSettingsRow(app, t('privacy.title'));
  await app.waitForHeading(t('privacy.title'));
  await app.pressButton(t('common.back'));
  await app.pressButton(t('deleteAll.title'));
  await app.fillField(t('deleteAll.inputLabel', { word: 'DELETE' }), 'DELETE');
  await app.pressButton(t('deleteAll.confirm'));
  await app.waitForHeading(t('welcome.title'));
}

test('a whole journey requests only static files and POST /coach', async ({
  app,
  context,
  page,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${request.url().replace(`${baseURL}/`, '/')}`),
  );
  page.on('websocket', (socket) => requests.push(`WebSocket ${socket.url()}`));
  // A request to another origin is recorded above, and never sent.
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort(),
  );

  await launchWithCoachRoute(app, baseURL);
  await visitEveryFeature(app);

  expect(requests.filter((request) => !STATIC_FILE_PATTERN.test(request))).toEqual(['POST /coach']);
});

test('POST /coach holds the name of the child in neither message nor history', async ({
  app,
  baseURL,
}) => {
  await launchWithCoachRoute(app, baseURL);
  await askCoach(app, `${CHILD_NAME} will not sit.`);

  const request = await askCoach(app, `What do I tell ${CHILD_NAME}?`);

  expect(request.postData()).not.toContain(CHILD_NAME);
  expect(request.postDataJSON()).toMatchObject({
    message: `What do I tell ${CHILD_PLACEHOLDER}?`,
    history: [{ role: 'user' }, { role: 'coach' }],
  });
});
