import { shiftDate } from '@/lib/localDate';
import type { ChildProfile, EventType, MomentPreset } from '@/types';

import { expectConsoleError } from './consoleGuard';
import { createTestPhone, setUpFamily, type TestPhone } from './testPhone';

export type FamilyPhoneOptions = Parameters<typeof createTestPhone>[0] & {
  profile?: Partial<ChildProfile>;
};

/**
 * Creates a phone whose family has finished setup: by default Mia, aged 3, on Sunday 2027-01-10
 * at 15:00. Its functions arrange records through stores of their own, so call them before launch.
 */
export async function createFamilyPhone({ profile, ...options }: FamilyPhoneOptions = {}) {
  const phone = createTestPhone(options);
  const { actions, records } = await setUpFamily(phone, profile);

  async function runActionAt(wallClock: string, action: () => Promise<{ ok: boolean }>) {
    const { at } = phone.clock.getNow();
    phone.clock.setWallClock(wallClock);
    expect(await action()).toMatchObject({ ok: true });
    phone.clock.setInstant(at);
  }

  return {
    ...phone,
    actions,
    async insertEventsAt(wallClock: string, types: EventType[]) {
      for (const type of types) await runActionAt(wallClock, () => actions.logEvent(type));
    },
    /** Completes one program day on each of the `dayCount` dates before today. */
    async completePastDays(dayCount: number) {
      const startDate = shiftDate(phone.clock.getNow().localDate, -dayCount);
      await runActionAt(`${startDate} 08:00`, () =>
        actions.saveChildProfile({ ...records.state.getState().child, startDate }),
      );
      for (let offset = 0; offset < dayCount; offset += 1) {
        await runActionAt(`${shiftDate(startDate, offset)} 20:00`, actions.completeProgramDay);
      }
    },
    async enableMoments(...presets: MomentPreset[]) {
      for (const { id, preset } of records.state.getState().moments) {
        if (presets.includes(preset)) await actions.setMomentEnabled(id, true);
      }
    },
  };
}

/** Fails each SQL statement that matches `pattern`. Returns the function that ends the failure. */
export function failStatements({ database }: TestPhone, pattern: RegExp) {
  expectConsoleError(/Injected failure/);
  database.setFailurePredicate((sql) => pattern.test(sql));
  return () => database.setFailurePredicate(null);
}

export function failWrites(phone: TestPhone) {
  return failStatements(phone, /^COMMIT/);
}

export function failEventReads(phone: TestPhone) {
  return failStatements(phone, /^\s*SELECT.*FROM events/s);
}
