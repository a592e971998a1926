import { buildEventInput } from '../support/builders';
import { spyOnConsoleError } from '../support/consoleError';
import { createTestApp, setWallClock } from '../support/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-01-10 15:00', timeZone: 'America/New_York' });
});

describe('logEvent', () => {
  test('saves an event at home with the current instant and wall clock', async () => {
    await app.actions.logEvent('accident_pee');

    expect(app.listEvents()).toMatchObject([
      {
        type: 'accident_pee',
        place: 'home',
        note: '',
        at: Date.parse('2027-01-10T15:00-05:00'),
        localDate: '2027-01-10',
        localTime: '15:00',
      },
    ]);
  });

  test('saves one event for each of three overlapping calls', async () => {
    await Promise.all(['pee', 'pee', 'poop'].map(app.actions.logEvent));

    expect(app.listEvents().map(({ type }) => type)).toEqual(['pee', 'pee', 'poop']);
    expect(app.getRecords().stars.total).toBe(3);
  });
});

describe('deleteEvent', () => {
  test('undoing a poop logged 300 ms after a pee leaves the pee and 1 star', async () => {
    const { value: pee } = await app.actions.logEvent('pee');
    app.phone.clock.setInstant(pee.at + 300);
    const { value: poop } = await app.actions.logEvent('poop');

    await app.actions.deleteEvent(poop.id);

    expect(app.listEvents()).toEqual([pee]);
    expect(app.getRecords().stars.total).toBe(1);
  });

  test('a second call with the same id deletes nothing more', async () => {
    const { value: pee } = await app.actions.logEvent('pee');
    const { value: poop } = await app.actions.logEvent('poop');

    await Promise.all([app.actions.deleteEvent(poop.id), app.actions.deleteEvent(poop.id)]);

    expect(app.listEvents()).toEqual([pee]);
    expect(app.getSnackbar()).toBeNull();
  });
});

describe('addPastEvent on January 10 at 15:00', () => {
  test.each(['2027-01-03 00:00', '2027-01-03 08:00', '2027-01-10 15:00'])(
    'saves %s',
    async (wallClock) => {
      const input = buildEventInput('pee', wallClock, { place: 'out' });

      await app.actions.addPastEvent(input);

      expect(app.listEvents()).toMatchObject([input]);
    },
  );

  test.each([
    ['2027-01-02 23:59', 'tooOld'],
    ['2027-01-10 15:01', 'future'],
  ])('rejects %s as %s', async (wallClock, timeError) => {
    const result = await app.actions.addPastEvent(buildEventInput('pee', wallClock));

    expect(result).toEqual({ ok: false, timeError });
    expect(app.listEvents()).toEqual([]);
  });

  test('validates against the clock at the save, not at its last tick', async () => {
    app.phone.clock.setWallClockSilently('2027-01-11 00:00');

    const result = await app.actions.addPastEvent(buildEventInput('pee', '2027-01-03 08:00'));

    expect(result.timeError).toBe('tooOld');
  });

  test('trims the note before its length is checked', async () => {
    const note = 'a'.repeat(200);

    await app.actions.addPastEvent(
      buildEventInput('pee', '2027-01-10 08:00', { note: ` ${note}\n` }),
    );

    expect(app.listEvents()).toMatchObject([{ note }]);
  });
});

describe('editEvent', () => {
  test.each([{ note: 'At the park' }, { type: 'poop' }, { place: 'out' }])(
    'saves %j on a 10-day-old event',
    async (changes) => {
      const { value: event } = await app.actions.logEvent('pee');
      await setWallClock(app, '2027-01-20 15:00');

      await app.actions.editEvent(event, changes);

      expect(app.listEvents()).toEqual([{ ...event, ...changes }]);
    },
  );

  test.each([
    [{ localTime: '14:00' }, 'tooOld'],
    [{ localDate: '2027-01-21' }, 'future'],
  ])('rejects %j on a 10-day-old event as %s', async (changes, timeError) => {
    const { value: event } = await app.actions.logEvent('pee');
    await setWallClock(app, '2027-01-20 15:00');

    const result = await app.actions.editEvent(event, changes);

    expect(result).toEqual({ ok: false, timeError });
    expect(app.listEvents()).toEqual([event]);
  });

  test('moves the instant with the wall clock', async () => {
    const { value: event } = await app.actions.logEvent('pee');

    await app.actions.editEvent(event, { localDate: '2027-01-09', localTime: '22:30' });

    expect(app.listEvents()).toMatchObject([{ at: Date.parse('2027-01-09T22:30-05:00') }]);
  });

  test('reports an error for a deleted event and does not restore it', async () => {
    spyOnConsoleError();
    const { value: event } = await app.actions.logEvent('pee');
    await app.actions.deleteEvent(event.id);

    await app.actions.editEvent(event, { type: 'poop' });

    expect(app.getSnackbar()).toEqual({ errorKind: 'save' });
    expect(app.listEvents()).toEqual([]);
  });
});
