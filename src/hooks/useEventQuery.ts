import { useCallback, useEffect, useState } from 'react';

import { useServices, useStores } from '@/context/ServicesProvider';
import type { Connection } from '@/db/connection';
import {
  loadHealthRecords,
  loadProgramTotals,
  loadWeekEvents,
  type ProgramTotals,
} from '@/db/reports';
import { findEvent } from '@/db/tables/events';
import type { HealthRecords } from '@/lib/healthSummary';
import type { LocalDate, PottyEvent } from '@/types';

import { useEventsEffect } from './useEventsEffect';

type Query<Data> = (connection: Connection, today: LocalDate) => Promise<Data>;
type QueryState<Data> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; data: Data };
type QueryResult<Data> = QueryState<Data> & { refresh: () => Promise<void> };

/** Runs `query` only when `refresh` is called. */
function useManualQuery<Data>(query: Query<Data>): QueryResult<Data> {
  const { database } = useStores();
  const { clock } = useServices();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });

  // The database queue resolves in call order, so the last result is the newest.
  const refresh = useCallback(async () => {
    try {
      const data = await database.read((connection) => query(connection, clock.getNow().localDate));
      setState({ status: 'ready', data });
    } catch (error) {
      console.error(error);
      setState({ status: 'failed' });
    }
  }, [clock, database, query]);

  return { ...state, refresh };
}

function useLiveQuery<Data>(query: Query<Data>): QueryResult<Data> {
  const result = useManualQuery(query);
  useEventsEffect(result.refresh);
  return result;
}

/** Loads the event once, so that its form stays rendered while it closes after a delete. */
export function useEvent(id: string): QueryResult<PottyEvent | null> {
  const result = useManualQuery(
    useCallback((connection: Connection) => findEvent(connection, id), [id]),
  );
  const { refresh } = result;
  useEffect(() => void refresh(), [refresh]);
  return result;
}

export function useWeekEvents(): QueryResult<PottyEvent[]> {
  return useLiveQuery(loadWeekEvents);
}

export function useHealthRecords(): QueryResult<HealthRecords> {
  return useLiveQuery(loadHealthRecords);
}

export function useProgramTotals(): QueryResult<ProgramTotals> {
  return useLiveQuery(loadProgramTotals);
}
