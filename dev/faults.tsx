import type { ReactElement } from 'react';

import { DATABASE_VERSION, NewerDatabaseError } from '@/db/migrations';
import type { DateTimePickerProps, Services } from '@/services/services';

export type Fault = 'none' | 'database' | 'newerDatabase' | 'reminders' | 'sharing' | 'render';

/** Makes a service fail for as long as `getFault` names it. `render` crashes the picker. */
export function injectFaults(services: Services, getFault: () => Fault): Services {
  function throwIfActive(fault: Fault): void {
    if (getFault() === fault) throw new Error(`Injected fault: ${fault}`);
  }

  async function runUnlessActive<Result>(
    fault: Fault,
    task: () => Promise<Result>,
  ): Promise<Result> {
    throwIfActive(fault);
    return task();
  }

  function DateTimePicker(props: DateTimePickerProps): ReactElement {
    throwIfActive('render');
    return <services.DateTimePicker {...props} />;
  }

  return {
    ...services,
    DateTimePicker,
    async openDatabase() {
      if (getFault() === 'newerDatabase') throw new NewerDatabaseError(DATABASE_VERSION + 1);
      const connection = await services.openDatabase();
      return {
        execAsync: (sql) => runUnlessActive('database', () => connection.execAsync(sql)),
        runAsync: (...query) => runUnlessActive('database', () => connection.runAsync(...query)),
        getFirstAsync: (...query) =>
          runUnlessActive('database', () => connection.getFirstAsync(...query)),
        getAllAsync: (...query) =>
          runUnlessActive('database', () => connection.getAllAsync(...query)),
      };
    },
    reminders: {
      ...services.reminders,
      schedule: (reminder) =>
        runUnlessActive('reminders', () => services.reminders.schedule(reminder)),
      cancelAll: () => runUnlessActive('reminders', services.reminders.cancelAll),
    },
    shareText: (text) => runUnlessActive('sharing', () => services.shareText(text)),
    printHtml: (html) => runUnlessActive('sharing', () => services.printHtml(html)),
  };
}
