import { buildEventInput } from '../support/builders';
import { spyOnConsoleError } from '../support/consoleError';
import { dumpTables } from '../support/databaseInspection';
import { createPopulatedApp, PRIVATE_TEXTS } from '../support/populatedApp';
import { deferCoachReply, flushPromises, launchTestApp } from '../support/testApp';
import { createTestPhone } from '../support/testPhone';

const PROFILE = { name: 'Leo', ageYears: 4, startDate: '2027-02-01', nightTraining: true };

function getCustomMomentId(app) {
  return app.getMoment(PRIVATE_TEXTS.momentLabel).id;
}

/** By action name. `arrange` prepares a populated app so that `run` changes the database. */
const WRITES = {
  logEvent: { run: (app) => app.actions.logEvent('poop') },
  addPastEvent: {
    run: (app) => app.actions.addPastEvent(buildEventInput('night_dry', '2027-01-14 06:30')),
  },
  editEvent: { run: (app) => app.actions.editEvent(app.listEvents()[0], { type: 'poop' }) },
  deleteEvent: { run: (app) => app.actions.deleteEvent(app.listEvents()[0].id) },
  completeProgramDay: { run: (app) => app.actions.completeProgramDay() },
  repeatProgramDay: {
    arrange: (app) => app.actions.setDayVariant('slower'),
    run: (app) => app.actions.repeatProgramDay(),
  },
  setDayVariant: { run: (app) => app.actions.setDayVariant('slower') },
  pauseProgram: { run: (app) => app.actions.pauseProgram() },
  resumeProgram: {
    arrange: (app) => app.actions.pauseProgram(),
    run: (app) => app.actions.resumeProgram(),
  },
  resetProgram: { run: (app) => app.actions.resetProgram() },
  addMoment: { run: (app) => app.actions.addMoment({ label: 'After nap', time: '15:00' }) },
  editMoment: { run: (app) => app.actions.editMoment(getCustomMomentId(app), { time: '09:00' }) },
  setMomentEnabled: { run: (app) => app.actions.setMomentEnabled(app.getMoment('bath').id, true) },
  deleteMoment: { run: (app) => app.actions.deleteMoment(getCustomMomentId(app)) },
  saveChildProfile: {
    arrange: (app) => app.actions.resetProgram(),
    run: (app) => app.actions.saveChildProfile(PROFILE),
  },
  'saveChildProfile during setup': {
    arrange: (app) => app.session.deleteAllData(),
    run: (app) => app.actions.saveChildProfile(PROFILE),
  },
  saveSettings: { run: (app) => app.actions.saveSettings({ language: 'es' }) },
  setFavorite: { run: (app) => app.actions.setFavorite('outings', true) },
  'setFavorite to false': { run: (app) => app.actions.setFavorite('accidents', false) },
  sendMessage: { run: (app) => app.coach.sendMessage('Help') },
  retryMessage: { run: (app) => app.coach.retryMessage(app.getRecords().coachMessages.at(-1).id) },
  startNewConversation: { run: (app) => app.coach.startNewConversation() },
  deleteAllData: { run: (app) => app.session.deleteAllData() },
};

beforeEach(() => {
  spyOnConsoleError();
});

async function readObservableState(app) {
  return {
    tables: dumpTables(app.phone.database.sqlite),
    isInTransaction: app.phone.database.sqlite.inTransaction,
    records: app.getRecords(),
    notifications: await app.phone.reminders.listScheduled(),
    celebratedBadgeIds: app.feedback.state.getState().celebratedBadgeIds,
  };
}

/**
 * Fails each statement of one transaction in turn, from BEGIN to COMMIT.
 * `prepareWrite` runs before each attempt, and returns the function that starts the transaction.
 */
async function expectRollbackAtEachStatement(app, prepareWrite) {
  let failedSql = null;
  for (let failureIndex = 0; failedSql !== 'COMMIT'; failureIndex += 1) {
    const runWrite = await prepareWrite();
    const originalState = await readObservableState(app);
    const statements = [];
    app.feedback.hideSnackbar();
    app.phone.database.setFailurePredicate((sql) => statements.push(sql) === failureIndex + 1);

    const result = await runWrite();
    await flushPromises();

    app.phone.database.setFailurePredicate(null);
    failedSql = statements[failureIndex];
    expect(result?.ok).not.toBe(true);
    expect(app.getSnackbar()).toEqual({ errorKind: 'save' });
    expect(await readObservableState(app)).toEqual(originalState);
  }
}

test('WRITES has an entry for every action', async () => {
  const { actions } = await launchTestApp(createTestPhone());

  expect(Object.keys(WRITES)).toEqual(expect.arrayContaining(Object.keys(actions)));
});

describe('a failure at each statement changes nothing and is reported', () => {
  test.each(Object.entries(WRITES))('in %s', async (_name, { arrange, run }) => {
    const app = await createPopulatedApp();
    await arrange?.(app);
    const originalTables = dumpTables(app.phone.database.sqlite);

    await expectRollbackAtEachStatement(app, () => () => run(app));

    // Without a failure, the same call must write, or the checks above prove nothing.
    await run(app);
    expect(dumpTables(app.phone.database.sqlite)).not.toEqual(originalTables);
  });

  test.each([
    ['reply', (reply) => reply.resolve({ text: 'A calm reply.' })],
    ['failure', (reply) => reply.reject(new Error('Network request failed'))],
  ])('in saving the %s of a coach request', async (_outcome, settleReply) => {
    const app = await createPopulatedApp();

    await expectRollbackAtEachStatement(app, async () => {
      const reply = deferCoachReply(app);
      void app.coach.sendMessage('Help');
      await flushPromises();
      return () => settleReply(reply);
    });
  });
});

test('a full database is reported and leaves one star for each saved event', async () => {
  const app = await createPopulatedApp();
  const { sqlite } = app.phone.database;
  const input = buildEventInput('pee', '2027-01-14 09:00', { note: 'a'.repeat(200) });
  const originalStarCount = app.getRecords().stars.total;
  sqlite.exec(`PRAGMA max_page_count = ${sqlite.get('PRAGMA page_count').page_count}`);

  const results = await Promise.all(Array(30).fill(input).map(app.actions.addPastEvent));

  const savedCount = results.filter(({ ok }) => ok).length;
  expect(app.getSnackbar()).toEqual({ errorKind: 'save' });
  expect(app.listEvents().filter(({ note }) => note === input.note)).toHaveLength(savedCount);
  expect(app.getRecords().stars.total).toBe(originalStarCount + savedCount);
});
