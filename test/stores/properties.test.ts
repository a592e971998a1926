import fc from 'fast-check';

import { dumpTables } from '../support/databaseInspection';
import { commandSequenceArbitrary, runCommand } from '../support/randomCommands';
import { createTestApp } from '../support/testApp';

const PARAMETERS = { seed: 20270110, numRuns: 15, unbiased: true };
const COMPLETE_DAY_COMMANDS = [{ name: 'markDone' }, { name: 'shiftClock', hourCount: 24 }];

/**
 * Runs random commands, some of them from late in the program and across a DST transition.
 * `createCheck` returns the assertion that follows each command of one sequence.
 */
function assertAfterEachCommand(createCheck) {
  const property = fc.asyncProperty(
    fc.constantFrom(0, 4, 12),
    commandSequenceArbitrary,
    async (doneDayCount, commands) => {
      const app = await createTestApp({ now: '2027-11-06 12:00', timeZone: 'America/New_York' });
      const checkInvariant = createCheck(app);
      const setupCommands = Array(doneDayCount).fill(COMPLETE_DAY_COMMANDS).flat();
      for (const command of [...setupCommands, ...commands]) {
        await runCommand(app, command);
        // A schema constraint would otherwise turn a violation into an unnoticed rollback.
        expect(app.getSnackbar()).toBeNull();
        checkInvariant(command);
      }
    },
  );
  return fc.assert(property, PARAMETERS);
}

// The expected values below are computed without any function from src.

function countDoneDays(app) {
  return app.getRecords().programDays.filter(({ status }) => status === 'done').length;
}

function listSuccesses(events) {
  return events.filter(({ type }) => type === 'pee' || type === 'poop');
}

/** A night spans from 18:00 on the previous date to 18:00 on `endDate`. */
function isInNight({ localDate, localTime }, endDate) {
  const hourOffset = (Date.parse(`${localDate}T${localTime}Z`) - Date.parse(endDate)) / 3_600_000;
  return hourOffset >= -6 && hourOffset < 18;
}

function listSortedDates(events) {
  return events.map(({ localDate }) => localDate).sort();
}

/** Returns the `earnedDate` of each event badge by id. It is undefined for a locked badge. */
function getExpectedEarnedDates(events) {
  const listByType = (type) => events.filter((event) => event.type === type);
  const successDates = listSortedDates(listSuccesses(events));
  return {
    first_dry_night: listSortedDates(listByType('night_dry')).find(
      (date) => !listByType('night_wet').some((event) => isInNight(event, date)),
    ),
    first_pee: listSortedDates(listByType('pee'))[0],
    first_poop: listSortedDates(listByType('poop'))[0],
    three_successes: successDates.find((date, index) => date === successDates[index + 2]),
  };
}

describe('after any sequence of actions and clock changes', () => {
  test('each success, and no other event, has one star on its date', () =>
    assertAfterEachCommand((app) => () => {
      const { events, starEntries } = dumpTables(app.phone.database.sqlite);
      const stars = starEntries
        .filter(({ reason }) => reason === 'success')
        .map(({ eventId, localDate, amount }) => [eventId, localDate, amount]);
      const expectedStars = listSuccesses(events).map(({ id, localDate }) => [id, localDate, 1]);

      expect(stars.sort()).toEqual(expectedStars.sort());
    }));

  test('the event badges and their earned dates agree with the events', () =>
    assertAfterEachCommand((app) => () => {
      const { badges } = app.getRecords();
      const earnedDates = badges
        .filter(({ id }) => !['five_days', 'program_complete'].includes(id))
        .map(({ id, earnedDate }) => [id, earnedDate]);

      expect(Object.fromEntries(earnedDates)).toEqual(getExpectedEarnedDates(app.listEvents()));
    }));

  test('one active day follows the done days, until all 14 are done', () =>
    assertAfterEachCommand((app) => () => {
      const statuses = app.getRecords().programDays.map(({ status }) => status);

      expect(statuses).toHaveLength(14);
      expect(statuses.join(' ')).toMatch(/^(done )*(done|(current|repeated)( locked)*)$/);
    }));

  test('at most one day is completed per date between resets', () =>
    assertAfterEachCommand((app) => {
      const completionDates = new Set();
      let previousDoneCount = 0;
      return (command) => {
        const doneCount = countDoneDays(app);
        if (command.name === 'reset') completionDates.clear();
        if (doneCount > previousDoneCount) completionDates.add(app.phone.clock.getNow().localDate);
        previousDoneCount = doneCount;

        expect(completionDates.size).toBe(doneCount);
      };
    }));

  test('the published stars are 1 per success and 3 per day ever completed', () =>
    assertAfterEachCommand((app) => {
      const dayStarDates = [];
      let previousDoneCount = 0;
      return () => {
        const today = app.phone.clock.getNow().localDate;
        if (countDoneDays(app) > previousDoneCount) dayStarDates.push(today, today, today);
        previousDoneCount = countDoneDays(app);
        const starDates = [
          ...dayStarDates,
          ...listSuccesses(app.listEvents()).map(({ localDate }) => localDate),
        ];

        expect(app.getRecords().stars).toEqual({
          total: starDates.length,
          today: starDates.filter((date) => date === today).length,
        });
      };
    }));
});
