import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection } from '@/db/connection';
import type { Database, Operation } from '@/db/database';
import { countEventsByDate, listNewestEvents } from '@/db/tables/events';
import type { EventCountsByDate } from '@/lib/tallies';
import type { PottyEvent } from '@/types';

const PAGE_SIZE = 60;

export interface TimelineState {
  status: 'loading' | 'ready' | 'failed';
  /** The loaded pages, newest first. */
  events: PottyEvent[];
  /** Whole dates, also where a page ends within one. */
  countsByDate: EventCountsByDate;
  hasNextPage: boolean;
}

export interface TimelineStore {
  state: StoreApi<TimelineState>;
  /** Reloads as many events as are loaded, so that the scroll position holds. */
  refresh: () => Promise<void>;
  loadNextPage: () => Promise<void>;
}

export function createTimelineStore(database: Database): TimelineStore {
  const state = createStore<TimelineState>(() => ({
    status: 'loading',
    events: [],
    countsByDate: {},
    hasNextPage: false,
  }));

  async function appendEvents(
    connection: Connection,
    loaded: TimelineState,
    limit: number,
  ): Promise<void> {
    const events = await listNewestEvents(connection, loaded.events.length, limit);
    const [newest, oldest] = [events.at(0), events.at(-1)];
    const countsByDate =
      newest && oldest
        ? await countEventsByDate(connection, oldest.localDate, newest.localDate)
        : {};
    state.setState({
      status: 'ready',
      events: [...loaded.events, ...events],
      countsByDate: { ...loaded.countsByDate, ...countsByDate },
      hasNextPage: events.length === limit,
    });
  }

  async function runRead(operation: Operation<void>): Promise<void> {
    try {
      await database.read(operation);
    } catch (error) {
      console.error(error);
      state.setState({ status: 'failed' });
    }
  }

  return {
    state,
    refresh: () =>
      runRead((connection) =>
        appendEvents(
          connection,
          state.getInitialState(),
          Math.max(PAGE_SIZE, state.getState().events.length),
        ),
      ),
    loadNextPage: () =>
      runRead(async (connection) => {
        if (state.getState().hasNextPage)
          await appendEvents(connection, state.getState(), PAGE_SIZE);
      }),
  };
}
