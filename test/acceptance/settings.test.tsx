import { act, screen } from '@testing-library/react-native';

import { SettingsStore } from '@/services/storage/SettingsStore';

import { changeAppState } from '../appState';
import { pressAndSettle, pressButton, pressRole } from '../interactions';
import { renderResultSheet } from '../receive/receiveActions';
import { renderApp } from '../renderApp';
import { renderWithSessions } from '../storage/renderWithSessions';
import { addReception, addTransmission } from '../storage/sessionBuilders';

const addTwoSessions = (store) => addReception(store, { audioDurationS: 99 }).then(() => addTransmission(store));

async function readStoredSettings(services) {
  return (await SettingsStore.load(await services.openDatabase())).getSettings();
}

it.each([
  ['switch', 'Keep received audio', { keepAudio: true }],
  ['switch', 'Auto-save decoded images to Photos', { autoSave: true }],
  ['switch', 'Slant correction', { slantCorrection: false }],
  ['radio', '44100 Hz', { sampleRate: 44100 }],
])('stores a press on the %s "%s"', async (role, name, expectedSettings) => {
  const services = await renderApp({ initialUrl: '/settings' });

  await pressRole(role, name);

  expect(await readStoredSettings(services)).toMatchObject(expectedSettings);
});

it('stores the default TX mode that is picked', async () => {
  const services = await renderApp({ initialUrl: '/settings' });

  await pressButton('Default TX mode, Martin M1');
  await pressRole('radio', /^PD 120/);

  expect(await readStoredSettings(services)).toMatchObject({ defaultTxMode: 'pd120' });
});

it('leaves auto-save off, and says why, when Photos access is denied', async () => {
  const services = await renderApp({ initialUrl: '/settings' });
  services.photoLibrary.permission = 'denied';

  await pressRole('switch', /^Auto-save/);

  expect(screen.getByText('Photos access is off')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^Auto-save/ })).not.toBeChecked();
});

it('does not auto-save a picture that the user has saved from the result sheet', async () => {
  const { photoLibrary } = await renderResultSheet(20, { autoSave: true });

  await pressAndSettle('Save to Photos');
  await pressAndSettle('Listen again');

  expect(photoLibrary.savedImages).toHaveLength(1);
});

it('says that Discard leaves a copy that auto-save has already written', async () => {
  await renderResultSheet(20, { autoSave: true });
  await act(async () => ['background', 'active'].forEach(changeAppState));

  await pressRole('radio', 'Discard');

  expect(screen.getByText('The copy in Photos stays')).toBeOnTheScreen();
});

it('applies a setting that cannot be stored, with a warning', async () => {
  const services = await renderApp({ initialUrl: '/settings' });
  jest.spyOn(await services.openDatabase(), 'run').mockRejectedValueOnce(new Error('database or disk is full'));

  await pressRole('switch', 'Keep received audio');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Keep received audio' })).toBeChecked();
});

it('shows the storage used', async () => {
  await renderWithSessions(addTwoSessions, '/settings');

  expect(await screen.findByText('2 sessions')).toBeOnTheScreen();
  expect(screen.getByLabelText('Audio: 1.6 MB')).toBeOnTheScreen();
});

it('removes every row and file after "Delete all history" is confirmed', async () => {
  const { services } = await renderWithSessions(addTwoSessions, '/settings');

  await pressButton('Delete all history');
  await pressButton('Delete all');

  expect(await screen.findByText('0 sessions')).toBeOnTheScreen();
  expect(services.fileStore.listFiles()).toEqual([]);
});

it('keeps the history when "Delete all history" is cancelled', async () => {
  const { store } = await renderWithSessions(addTwoSessions, '/settings');

  await pressButton('Delete all history');
  await pressButton('Cancel');

  expect(await store.getUsage()).toMatchObject({ sessionCount: 2 });
});

it('shows the regulatory reminder', async () => {
  await renderApp({ initialUrl: '/settings' });

  expect(screen.getByText(/produces audio only.*must follow your local radio rules/)).toBeOnTheScreen();
});
