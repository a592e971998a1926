import type { Warning } from '@/data/search';
import { MAX_MESSAGE_LENGTH } from '@/lib/coachRequest';
import type { Language } from '@/lib/language';

import type { DevSettings } from '../../dev/devSettings';
import { SAMPLE_REPLIES } from '../../dev/fakeCoachClient';
import type { AppDriver } from '../support/AppDriver';
import { sendCoachMessage } from '../support/flows';
import type { StateCatalogue } from './types';

const WARNING_MESSAGES: Record<Warning, Record<Language, string>> = {
  emergency: {
    en: 'She is struggling to breathe and I can’t wake her up',
    es: 'No respira bien y no puedo despertarla',
    fr: 'Elle ne respire pas bien et je n’arrive pas à la réveiller',
    nl: 'Ze ademt niet goed en ik krijg haar niet wakker',
  },
  caregiver: {
    en: 'I’m scared I might hurt her',
    es: 'Tengo miedo de hacerle daño a mi hija',
    fr: 'J’ai peur de faire du mal à mon enfant',
    nl: 'Ik ben bang dat ik mijn kind iets aandoe',
  },
  today: {
    en: 'It burns when she pees and she has a fever',
    es: 'Le duele al hacer pipí y tiene fiebre',
    fr: 'Ça brûle quand elle fait pipi et elle a de la fièvre',
    nl: 'Plassen doet pijn en ze heeft koorts',
  },
  visit: {
    en: 'Her poop is always hard and painful',
    es: 'Su caca siempre es dura y le duele',
    fr: 'Son caca est toujours dur et douloureux',
    nl: 'Haar poep is altijd hard en doet pijn',
  },
};

async function openCoach(app: AppDriver, settings?: Partial<DevSettings>): Promise<void> {
  await app.launchWithFamily('new', settings);
  await app.openTab('coach');
}

async function sendStarterQuestion(app: AppDriver, settings?: Partial<DevSettings>): Promise<void> {
  await openCoach(app, settings);
  await app.pressButton(app.t('coach.starters.refusal'));
}

async function waitForReply(app: AppDriver): Promise<void> {
  const [firstParagraph = ''] = SAMPLE_REPLIES[app.language].split('\n');
  await app.waitForText(firstParagraph);
}

async function openWarning(app: AppDriver, warning: Warning): Promise<void> {
  await openCoach(app);
  await sendCoachMessage(app, WARNING_MESSAGES[warning][app.language]);
  await waitForReply(app);
  await app.waitForHeading(app.t(`coach.warnings.${warning}.title`));
}

export const COACH_STATES: StateCatalogue = {
  'coach-introduction': async (app, t) => {
    await openCoach(app);
    await app.waitForHeading(t('coach.introduction'));
  },
  'coach-sending': async (app, t) => {
    await sendStarterQuestion(app, { coachMode: 'delay' });
    await app.waitForText(t('coach.sending'));
  },
  'coach-reply': async (app) => {
    await sendStarterQuestion(app);
    await waitForReply(app);
  },
  'coach-failed': async (app, t) => {
    await sendStarterQuestion(app, { coachMode: 'serverError' });
    await app.waitForText(t('coach.failed'));
  },
  'coach-rate-limited': async (app, t) => {
    await sendStarterQuestion(app, { coachMode: 'rateLimit' });
    await app.waitForText(t('coach.rateLimited'));
  },
  'coach-message-too-long': async (app, t) => {
    await openCoach(app);
    await app.fillField(t('coach.inputLabel'), t('privacy.topics.coach.body').repeat(4));
    await app.waitForText(t('common.tooLong', { maxLength: MAX_MESSAGE_LENGTH }));
  },
  'coach-new-conversation-dialog': async (app, t) => {
    await sendStarterQuestion(app);
    await waitForReply(app);
    await app.pressButton(t('coach.newConversation.button'));
    await app.waitForDialog(t('coach.newConversation.title'));
  },
  'coach-offline': async (app, t) => {
    await openCoach(app, { isOffline: true });
    await app.waitForText(t('coach.offline'));
  },
  'coach-offline-with-draft': async (app, t) => {
    await openCoach(app, { isOffline: true });
    await app.fillField(t('coach.inputLabel'), t('coach.starters.refusal'));
    await app.waitForText(t('coach.offline'));
  },
  'coach-offline-with-messages': async (app, t) => {
    await sendStarterQuestion(app);
    await waitForReply(app);
    await app.updateDevSettings({ isOffline: true });
    await app.waitForText(t('coach.offline'));
  },
  'coach-unconfigured': async (app, t) => {
    await openCoach(app, { hasCoach: false });
    await app.waitForText(t('coach.unconfigured'));
  },
  'coach-warning-emergency': (app) => openWarning(app, 'emergency'),
  'coach-warning-caregiver': (app) => openWarning(app, 'caregiver'),
  'coach-warning-today': (app) => openWarning(app, 'today'),
  'coach-warning-visit': (app) => openWarning(app, 'visit'),
};
