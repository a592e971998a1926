import { createDatabase, type Database } from '@/db/database';
import type { Services } from '@/services/services';

import { createCoachStore, type CoachStore } from './coachStore';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createEventActions, type EventActions } from './eventActions';
import { createFamilyActions, type FamilyActions } from './familyActions';
import { createFeedbackStore, type FeedbackStore } from './feedbackStore';
import { createLocalizerStore, type LocalizerStore } from './localizerStore';
import { createMomentActions, type MomentActions } from './momentActions';
import { createProgramActions, type ProgramActions } from './programActions';
import { createRecordStore, type RecordStore } from './recordStore';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { createSessionStore, type SessionStore } from './sessionStore';

export type Actions = EventActions & ProgramActions & MomentActions & FamilyActions;

export interface Stores {
  database: Database;
  device: DeviceStore;
  feedback: FeedbackStore;
  records: RecordStore;
  localizer: LocalizerStore;
  reminders: ReminderStore;
  coach: CoachStore;
  session: SessionStore;
  actions: Actions;
}

export function createStores(services: Services): Stores {
  const database = createDatabase(services.openDatabase);
  const device = createDeviceStore(services);
  const feedback = createFeedbackStore();
  const records = createRecordStore(database, services.clock, feedback);
  const localizer = createLocalizerStore(records, device);
  const reminders = createReminderStore(services, database, records, localizer);
  const coach = createCoachStore(services.coachClient, database, records, device);
  const session = createSessionStore({ database, records, reminders, coach, feedback });
  const actions = {
    ...createEventActions(records, services.clock),
    ...createProgramActions(records, reminders),
    ...createMomentActions(records, reminders),
    ...createFamilyActions(records, reminders),
  };
  return { database, device, feedback, records, localizer, reminders, coach, session, actions };
}
