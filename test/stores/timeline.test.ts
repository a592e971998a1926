import { buildTimelineRows } from '@/lib/timeline';
import { createTimelineStore } from '@/stores/timelineStore';

import { buildEventInput } from '../support/builders';
import { spyOnConsoleError } from '../support/consoleError';
import { createTestApp, logEventsAt } from '../support/testApp';

const EVENT_COUNT = 70;

let app;
let timeline;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-01-10 15:00' });
  timeline = createTimelineStore(app.database);
});

test('the timeline groups events by date, newest first, whatever their insertion order', async () => {
  for (const wallClock of ['2027-01-10 09:00', '2027-01-09 20:00', '2027-01-10 07:00']) {
    await app.actions.addPastEvent(buildEventInput('pee', wallClock));
  }

  await timeline.refresh();

  const rows = buildTimelineRows(timeline.state.getState().events);
  expect(rows.map((row) => row.date ?? row.event.localTime)).toEqual([
    '2027-01-10',
    '09:00',
    '07:00',
    '2027-01-09',
    '20:00',
  ]);
});

test('a failed read sets the failed status', async () => {
  spyOnConsoleError();
  app.phone.database.setFailurePredicate(() => true);

  await timeline.refresh();

  expect(timeline.state.getState().status).toBe('failed');
});

describe('with more events than one page', () => {
  beforeEach(async () => {
    await logEventsAt(app, '2027-01-10 15:00', Array(EVENT_COUNT).fill('dry_check'));
    await timeline.refresh();
  });

  test('the first page has the counts of its whole last date', () => {
    const { events, countsByDate } = timeline.state.getState();

    expect(events.length).toBeLessThan(EVENT_COUNT);
    expect(countsByDate).toEqual({ '2027-01-10': { dry_check: EVENT_COUNT } });
  });

  test('overlapping loadNextPage calls load each event once', async () => {
    await Promise.all([timeline.loadNextPage(), timeline.loadNextPage()]);

    expect(timeline.state.getState()).toMatchObject({
      events: app.listEvents().reverse(),
      hasNextPage: false,
    });
  });

  test('refresh keeps the loaded pages', async () => {
    await timeline.loadNextPage();

    await timeline.refresh();

    expect(timeline.state.getState().events).toHaveLength(EVENT_COUNT);
  });
});
