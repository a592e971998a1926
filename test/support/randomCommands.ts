import fc from 'fast-check';

import { EVENT_TYPES } from '@/lib/events';
import { shiftDate } from '@/lib/localDate';

import { buildEventInput } from './builders';
import { flushPromises, type TestApp } from './testApp';

const HOUR_MS = 3_600_000;

// The types that badges depend on are drawn more often.
const eventType = fc.constantFrom(...EVENT_TYPES, 'pee', 'pee', 'poop', 'night_dry', 'night_wet');
const localTime = fc.constantFrom('00:00', '01:30', '06:30', '17:59', '18:00', '23:59');
const dayOffset = fc.constantFrom(0, 0, -1, -1, -2, -8, 1);
const eventIndex = fc.nat(50);

function buildCommandArbitrary(weight: number, name: string, parameters = {}) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...parameters }) };
}

export const commandSequenceArbitrary = fc.array(
  fc.oneof(
    buildCommandArbitrary(10, 'log', { type: eventType }),
    buildCommandArbitrary(5, 'addPast', { type: eventType, dayOffset, localTime }),
    buildCommandArbitrary(3, 'undo'),
    buildCommandArbitrary(3, 'editType', { eventIndex, type: eventType }),
    buildCommandArbitrary(3, 'editTime', { eventIndex, dayOffset, localTime }),
    buildCommandArbitrary(3, 'delete', { eventIndex }),
    buildCommandArbitrary(8, 'markDone'),
    buildCommandArbitrary(2, 'setSlower'),
    buildCommandArbitrary(2, 'repeat'),
    buildCommandArbitrary(1, 'pause'),
    buildCommandArbitrary(1, 'resume'),
    buildCommandArbitrary(1, 'reset'),
    buildCommandArbitrary(6, 'shiftClock', {
      hourCount: fc.constantFrom(1, 7, 24, 24, 24, 200, -1, -24, -48),
    }),
    buildCommandArbitrary(2, 'setTimeZone', {
      timeZone: fc.constantFrom(
        'America/New_York',
        'Pacific/Pago_Pago',
        'Pacific/Kiritimati',
        'Asia/Kathmandu',
      ),
    }),
  ),
  { maxLength: 70, size: 'max' },
);

/** Runs one generated command. A command on an event does nothing while there are no events. */
export async function runCommand(app: TestApp, command) {
  const { actions } = app;
  const { clock } = app.phone;
  const events = app.listEvents();
  const event = events[command.eventIndex % events.length];
  const localDate = shiftDate(clock.getNow().localDate, command.dayOffset ?? 0);
  const handlers = {
    log: () => actions.logEvent(command.type),
    addPast: () =>
      actions.addPastEvent(buildEventInput(command.type, `${localDate} ${command.localTime}`)),
    undo: () => events.length > 0 && actions.deleteEvent(events.at(-1).id),
    editType: () => event && actions.editEvent(event, { type: command.type }),
    editTime: () => event && actions.editEvent(event, { localDate, localTime: command.localTime }),
    delete: () => event && actions.deleteEvent(event.id),
    markDone: actions.completeProgramDay,
    setSlower: () => actions.setDayVariant('slower'),
    repeat: actions.repeatProgramDay,
    pause: actions.pauseProgram,
    resume: actions.resumeProgram,
    reset: actions.resetProgram,
    shiftClock: () => clock.setInstant(clock.getNow().at + command.hourCount * HOUR_MS),
    setTimeZone: () => clock.setTimeZone(command.timeZone),
  };
  await handlers[command.name]();
  await flushPromises();
}
