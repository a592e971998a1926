import { completeDays, createTestApp, logEventsAt, relaunchTestApp } from '../support/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-01-10 15:00' });
});

function listCelebratedBadgeIds() {
  return app.feedback.state.getState().celebratedBadgeIds;
}

describe('stars', () => {
  test.each(['pee', 'poop'])(
    'the first %s gives 1 star, and its badge gives none',
    async (type) => {
      await app.actions.logEvent(type);

      expect(app.listBadgeIds()).toEqual([`first_${type}`]);
      expect(app.getRecords().stars).toEqual({ total: 1, today: 1 });
    },
  );

  test.each([
    'accident_pee',
    'accident_poop',
    'sit_no_result',
    'dry_check',
    'night_dry',
    'night_wet',
    'diaper_poop',
  ])('%s neither gives nor removes a star', async (type) => {
    await app.actions.logEvent('pee');

    const result = await app.actions.logEvent(type);

    expect(result.ok).toBe(true);
    expect(app.getRecords().stars.total).toBe(1);
  });

  test('a pee edited to an accident loses its star', async () => {
    const { value: pee } = await app.actions.logEvent('pee');

    await app.actions.editEvent(pee, { type: 'accident_pee' });

    expect(app.getRecords().stars.total).toBe(0);
  });

  test('a pee edited to an accident and back has 1 star', async () => {
    const { value: pee } = await app.actions.logEvent('pee');
    const { value: accident } = await app.actions.editEvent(pee, { type: 'accident_pee' });

    await app.actions.editEvent(accident, { type: 'pee' });

    expect(app.getRecords().stars.total).toBe(1);
  });

  test('a star moves to the edited date of its event', async () => {
    const { value: pee } = await app.actions.logEvent('pee');

    await app.actions.editEvent(pee, { localDate: '2027-01-09' });

    expect(app.getRecords().stars).toEqual({ total: 1, today: 0 });
  });
});

describe('event badges', () => {
  test('undoing the only poop locks first_poop', async () => {
    const { value: poop } = await app.actions.logEvent('poop');

    await app.actions.deleteEvent(poop.id);

    expect(app.listBadgeIds()).toEqual([]);
  });

  test.each(['accident_poop', 'diaper_poop'])('%s does not earn first_poop', async (type) => {
    await app.actions.logEvent(type);

    expect(app.listBadgeIds()).toEqual([]);
  });

  test('three successes on one date earn three_successes', async () => {
    await logEventsAt(app, '2027-01-10 16:00', ['pee', 'poop', 'pee']);

    expect(app.listBadgeIds()).toContain('three_successes');
  });

  test('three successes across midnight do not earn three_successes', async () => {
    await logEventsAt(app, '2027-01-10 23:59', ['pee', 'pee']);

    await logEventsAt(app, '2027-01-11 00:00', ['pee']);

    expect(app.listBadgeIds()).toEqual(['first_pee']);
  });

  test('a dry morning after a wet evening does not earn first_dry_night', async () => {
    await logEventsAt(app, '2027-01-11 23:30', ['night_wet']);

    await logEventsAt(app, '2027-01-12 06:30', ['night_dry']);

    expect(app.listBadgeIds()).toEqual([]);
  });

  test('a wet evening keeps the first_dry_night of that morning', async () => {
    await logEventsAt(app, '2027-01-11 06:30', ['night_dry']);

    await logEventsAt(app, '2027-01-11 23:30', ['night_wet']);

    expect(app.listBadgeIds()).toEqual(['first_dry_night']);
  });
});

describe('program badges', () => {
  test.each([
    [4, []],
    [5, ['five_days']],
    [13, ['five_days']],
    [14, ['five_days', 'program_complete']],
  ])('%i done days earn %j', async (dayCount, expectedIds) => {
    await completeDays(app, dayCount);

    expect(app.listBadgeIds()).toEqual(expectedIds);
  });

  test('five_days keeps the date of Day 5 when later days are done', async () => {
    await completeDays(app, 7);

    expect(app.getRecords().badges).toMatchObject([{ earnedDate: '2027-01-14' }]);
  });
});

describe('celebrations', () => {
  test('a badge earned again after an undo is celebrated', async () => {
    const { value: poop } = await app.actions.logEvent('poop');
    await app.actions.deleteEvent(poop.id);
    app.feedback.setCelebratedBadges([]);

    await app.actions.logEvent('poop');

    expect(listCelebratedBadgeIds()).toEqual(['first_poop']);
  });

  test('a badge from before a relaunch is not celebrated again', async () => {
    await app.actions.logEvent('poop');
    app = await relaunchTestApp(app);

    await app.actions.logEvent('poop');

    expect(listCelebratedBadgeIds()).toEqual([]);
  });
});
