import type { TFunction } from 'i18next';

import type { AppDriver } from '../support/AppDriver';

/** By state name, a function that launches the app and resolves when that state is on screen. */
export type StateCatalogue = Record<string, (app: AppDriver, t: TFunction) => Promise<void>>;
