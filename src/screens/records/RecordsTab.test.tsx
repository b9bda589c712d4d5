import {act, fireEvent, screen} from '@testing-library/react-native';
import {FakeApi} from '../../../dev/testing/FakeApi';
import {createServerRecord, project} from '../../../dev/testing/fixtures';
import {createProblem, getRoute} from '../../../dev/testing/http';
import {pressControl, renderScreen, runAction, typeText} from '../../../dev/testing/recordForm';
import {startApp} from '../../../dev/testing/startApp';
import type {TestApp} from '../../../dev/testing/TestApp';
import {describeRecord} from '../../components/records/describeRecord';
import {syncNow} from '../../redux';
import type {QueryRequest, QueryResult} from '../../types/api';

// A card calls describeRecord once per render, which makes its renders countable.
jest.mock('../../components/records/describeRecord', () => ({
  describeRecord: jest.fn(
    jest.requireActual('../../components/records/describeRecord').describeRecord,
  ),
}));

const SETTLE_MS = 1000;

async function startWithRecords(titles: string[]) {
  const api = new FakeApi();
  titles.forEach(title => api.putRecord({id: title, title}));
  return startApp({api, name: 'marta', role: 'supervisor'});
}

async function renderRecordsTab(app: TestApp): Promise<void> {
  await renderScreen(app, 'ProjectHome', {projectId: project.id});
  await act(() => app.advance(SETTLE_MS));
}

const queryCard = (title: string) => screen.queryByRole('button', {name: new RegExp(`^${title},`)});

it('re-renders one row when one record is updated', async () => {
  const {app, api} = await startWithRecords(['First', 'Second', 'Third']);
  await renderRecordsTab(app);
  jest.mocked(describeRecord).mockClear();

  api.putRecord({id: 'Second', status: 'approved'});
  await act(() => app.dispatch(syncNow()));

  expect(jest.mocked(describeRecord).mock.calls.map(([, record]) => record.id)).toEqual(['Second']);
});

it('does not approve the next record on a double tap', async () => {
  const {app, api} = await startWithRecords(['First', 'Second']);
  await renderRecordsTab(app);
  await pressControl(app, /^Second,/);

  await pressControl(app, 'Approve');
  await pressControl(app, 'Approve');

  expect([...api.records.values()].map(record => record.status)).toEqual(['submitted', 'approved']);
});

it('keeps the search across a visit to another tab', async () => {
  const {app} = await startWithRecords(['First', 'Second']);
  await renderRecordsTab(app);
  await runAction(app, () => typeText('Search records', 'Second'));

  await pressControl(app, 'Deliverables', 'tab');
  await pressControl(app, 'Records', 'tab');

  expect(screen.getByLabelText('Search records')).toHaveDisplayValue('Second');
});

it('opens the form without the picker when the project has one template', async () => {
  const {app} = await startApp();
  await renderRecordsTab(app);

  await pressControl(app, 'New record');

  expect(screen.getByRole('button', {name: 'Submit'})).toBeOnTheScreen();
});

it.each([
  ['draft', 'File a record'],
  ['submitted', 'Approve the record'],
  ['approved', 'Generate a PDF'],
] as const)('leads an administrator from a first %s record to "%s"', async (status, step) => {
  const api = new FakeApi();
  api.putRecord({id: 'first', status});
  const {app} = await startApp({api, role: 'admin'});

  await renderRecordsTab(app);

  expect(screen.getByText(step)).toBeOnTheScreen();
});

describe('records older than those on the device', () => {
  function createPage(title: string, createdAt: string, nextCursor?: string): QueryResult {
    const record = createServerRecord({
      id: title,
      title,
      createdAt,
      status: 'approved',
      lat: 19.3,
      lng: -99.7,
    });
    return {count: 2, records: [record], nextCursor};
  }

  /** The server has two older records, one per page. */
  async function startWithOlderRecords() {
    const {app} = await startWithRecords(['Recent']);
    const server = {isAvailable: true};
    app.intercept = async (request, forward) => {
      if (getRoute(request) === 'POST /queries/run') {
        const {cursor}: QueryRequest = JSON.parse(request.data);
        const page = cursor
          ? createPage('Oldest', '2025-01-01T15:00:00Z')
          : createPage('Older', '2025-06-01T15:00:00Z', 'second-page');
        return server.isAvailable
          ? {status: 200, data: JSON.stringify(page)}
          : createProblem(503, 'unavailable');
      }
      const response = await forward();
      const body = {...JSON.parse(String(response.data)), hasOlderRecords: true};
      return {...response, data: JSON.stringify(body)};
    };
    await app.dispatch(syncNow());
    return {app, server};
  }

  /** Leaves the list before it reaches its end, where it loads the second page. */
  async function renderRecordsMap(app: TestApp): Promise<void> {
    await renderScreen(app, 'ProjectHome', {projectId: project.id});
    await pressControl(app, 'Show map');
    await act(() => app.advance(SETTLE_MS));
  }

  it('pages them in from the server at the end of the list', async () => {
    const {app} = await startWithOlderRecords();
    await renderRecordsTab(app);

    await runAction(app, () => fireEvent(queryCard('Recent')!, 'endReached'));

    expect(['Recent', 'Older', 'Oldest'].filter(queryCard)).toHaveLength(3);
    expect(screen.getByText('3 records')).toBeOnTheScreen();
  });

  it('loads them on Retry after a failure', async () => {
    const {app, server} = await startWithOlderRecords();
    server.isAvailable = false;
    await renderRecordsTab(app);

    server.isAvailable = true;
    await pressControl(app, 'Retry');
    await act(() => app.advance(SETTLE_MS));

    expect(queryCard('Older')).toBeOnTheScreen();
  });

  it('adds the next page to the map on "Load more"', async () => {
    const {app} = await startWithOlderRecords();
    await renderRecordsMap(app);
    expect(screen.getByText('1 record on the map')).toBeOnTheScreen();

    await pressControl(app, 'Load more');

    expect(screen.getByText('2 records on the map')).toBeOnTheScreen();
  });

  it('reports a failure of "Load more" on the map', async () => {
    const {app, server} = await startWithOlderRecords();
    await renderRecordsMap(app);

    server.isAvailable = false;
    await pressControl(app, 'Load more');

    expect(screen.getByText('Could not load older records')).toBeOnTheScreen();
  });

  it('says that they need a connection while offline', async () => {
    const {app} = await startWithOlderRecords();
    await app.setOnline(false);

    await renderRecordsTab(app);

    expect(screen.getByText(/Older records are on the server/)).toBeOnTheScreen();
    expect(screen.getByText('1+ records')).toBeOnTheScreen();
  });
});
