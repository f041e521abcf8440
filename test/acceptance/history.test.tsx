import { fireEvent, screen } from '@testing-library/react-native';
import { startOfToday } from 'date-fns/startOfToday';

import { openStorage } from '@/services/storage/openStorage';
import { FORMAT_VERSION } from '@/services/storage/schema';
import { PAGE_SIZE } from '@/services/storage/SessionTable';

import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTime, pressButton, pressRole } from '../interactions';
import { playWav } from '../receive/receiveActions';
import { createHeader, createRows } from '../receive/receiveSignals';
import { launchApp, renderApp } from '../renderApp';
import { createSilence } from '../signals/audio';
import { insertSessionRows } from '../storage/insertSessionRows';
import { querySessions } from '../storage/querySessions';
import { renderWithSessions } from '../storage/renderWithSessions';
import { addReception, addTransmission, createProgress } from '../storage/sessionBuilders';
import { createPng } from '../transmit/createPng';

const EMPTY_MESSAGE = 'No images yet — start receiving or transmit a photo';
const ROW_NAME = /^Robot 36, /;

function listRowLabels(): string[] {
  return screen.queryAllByLabelText(ROW_NAME).map((row) => row.props.accessibilityLabel);
}

async function openReceivedPicture({ keepAudio }) {
  const services = await renderApp({ initialUrl: '/history', settings: { keepAudio } });
  await pressButton('Start receiving');
  await pressRole('tab', 'History');
  await playWav(services, createHeader(), createRows(), createSilence(2));
  await pressButton(/^Robot 36, Received, .*Complete/);
  await screen.findByText('Save to Photos');
}

async function swipeAndPressDelete() {
  fireEvent(await screen.findByLabelText(ROW_NAME), 'swipeableWillOpen');
  await pressButton('Delete session');
}

it('acceptance check 1: a fresh install shows the empty message and has no records', async () => {
  const services = await renderApp();

  await pressRole('tab', 'History');

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(await querySessions(services)).toEqual([]);
});

it('acceptance check 6: with keepAudio on, the detail offers Play audio and Export WAV', async () => {
  await openReceivedPicture({ keepAudio: true });

  expect(screen.getByRole('button', { name: 'Play audio' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export WAV' })).toBeOnTheScreen();
});

it('acceptance check 7: with keepAudio off, the detail shows no audio actions', async () => {
  await openReceivedPicture({ keepAudio: false });

  expect(screen.queryByText(/audio|WAV/i)).toBeNull();
});

it('acceptance check 10: a swipe and a confirmation remove the row, its image and its audio', async () => {
  const { services, session } = await renderWithSessions(addTransmission, '/history');
  expect(services.fileStore.listFiles()).toEqual(expect.arrayContaining([session.imagePath, session.audioPath]));

  await swipeAndPressDelete();
  await pressButton('Delete');

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(services.fileStore.listFiles()).toEqual([]);
});

it('keeps the session when the deletion is cancelled', async () => {
  const { store, session } = await renderWithSessions(addReception, '/history');

  await swipeAndPressDelete();
  await pressButton('Cancel');

  expect(await store.getSession(session.id)).toEqual(session);
});

it('offers Delete as a screen-reader action', async () => {
  await renderWithSessions(addReception, '/history');

  fireEvent(await screen.findByLabelText(ROW_NAME), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(await screen.findByText('Delete this session?')).toBeOnTheScreen();
});

it('lists sessions newest first, under one heading per local day', async () => {
  const midnightMs = startOfToday().getTime();
  await renderWithSessions(async (store) => {
    await addReception(store, { startedAt: midnightMs, audioDurationS: 1 });
    await addReception(store, { startedAt: midnightMs - 1, progress: createProgress('partial', 50) });
    return addReception(store, { startedAt: midnightMs + 60_000 });
  }, '/history');

  expect((await screen.findAllByText(/^(Today|Yesterday)$/)).map((heading) => heading.props.role)).toEqual([
    'heading',
    'heading',
  ]);
  expect(listRowLabels()).toEqual([
    'Robot 36, Received, Today, 00:01, Complete',
    'Robot 36, Received, Today, 00:00, Complete, with audio',
    'Robot 36, Received, Yesterday, 23:59, Partial',
  ]);
});

it.each(['Received', 'Transmitted'])('shows only the matching sessions under %s', async (filterName) => {
  await renderWithSessions((store) => addReception(store).then(() => addTransmission(store)), '/history');

  await pressRole('tab', filterName);

  expect(listRowLabels()).toEqual([expect.stringContaining(filterName)]);
});

it.each([
  ['Received', addTransmission, /^No received images yet/],
  ['Transmitted', addReception, /^No transmitted images yet/],
])('has an empty state of its own for %s', async (filterName, addSession, expectedMessage) => {
  await renderWithSessions(addSession, '/history');

  await pressRole('tab', filterName);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('opens the photo picker from the empty state', async () => {
  const { photoPicker } = await renderApp({ initialUrl: '/history' });
  photoPicker.photoBytes = createPng(8, 4, () => [0, 128, 128]);

  await pressButton('Choose photo');

  expect(await screen.findByRole('button', { name: 'Generate' })).toBeOnTheScreen();
});

it('loads a long history page by page, and mounts only the first rows', async () => {
  const services = createFakeServices();
  await openStorage(services);
  await insertSessionRows(await services.openDatabase(), 1000);
  await renderApp({ services, initialUrl: '/history' });

  fireEvent(await screen.findByLabelText('Sessions'), 'endReached');
  await advanceTime(0);

  const items = screen.getByLabelText('Sessions').props.data;
  expect(items.filter((item) => item.kind === 'session')).toHaveLength(2 * PAGE_SIZE);
  expect(listRowLabels().length).toBeLessThanOrEqual(10);
});

it('stores nothing more of a picture that is deleted while it arrives', async () => {
  const services = await renderApp({ settings: { keepAudio: true } });
  await pressButton('Start');
  await pressRole('tab', 'History');
  await playWav(services, createHeader(), createRows(0, 30));

  await swipeAndPressDelete();
  await pressButton('Delete');
  await playWav(services, createRows(30), createSilence(2));

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(services.fileStore.listFiles()).toEqual([]);
});

it('offers a retry when the list cannot be read', async () => {
  const { services } = await renderWithSessions(addReception, '/settings');
  jest.spyOn(await services.openDatabase(), 'query').mockRejectedValueOnce(new Error('disk I/O error'));

  await pressRole('tab', 'History');
  await pressButton('Try again');

  expect(await screen.findByLabelText(ROW_NAME)).toBeOnTheScreen();
});

it('asks for an update when the database has a newer format', async () => {
  const services = createFakeServices();
  await (await services.openDatabase()).execute(`PRAGMA user_version = ${FORMAT_VERSION + 1}`);

  await launchApp(services);

  expect(screen.getByText('Update Skyraster')).toBeOnTheScreen();
});

it('starts on a retry after the database failed to open', async () => {
  const services = createFakeServices();
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp(services);

  await pressButton('Try again');

  expect(await screen.findByText('Continue')).toBeOnTheScreen();
});
