import { fireEvent, screen } from 'expo-router/testing-library';

import * as format from '@/text/format';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressAndSettle, pressButton, pressRole } from '../interactions';
import { playWav } from '../receive/receiveActions';
import { createHeader, createRows } from '../receive/receiveSignals';
import { launchApp, renderApp } from '../renderApp';
import { takeNetworkRequests } from '../setup/networkGuard';
import { querySessions } from '../storage/querySessions';
import { choosePhoto, generateAudio, typeCallsign } from '../transmit/transmitActions';

async function pressButtons(...names) {
  for (const name of names) await pressAndSettle(name);
}

async function changeSettings() {
  await pressRole('tab', 'Settings');
  await pressRole('switch', 'Keep received audio');
  await pressButton(/^Default TX mode/);
  await pressRole('radio', 'Robot 36');
}

async function receivePicture(services) {
  await pressRole('tab', 'Receive');
  await pressButtons('Start');
  await playWav(services, createHeader(), createRows(0, 20));
  await pressButtons('Stop', 'Save to Photos', 'Share image', 'Listen again', 'Stop');
}

async function reviewSession() {
  await pressRole('tab', 'History');
  await pressButtons(/^Robot 36, /);
  fireEvent.changeText(screen.getByLabelText('Note'), '14.230 MHz');
  await pressButtons('Play audio', 'Export WAV', 'Back');
}

async function transmitPhoto(services) {
  await pressRole('tab', 'Transmit');
  await choosePhoto(services);
  await typeCallsign('N0CALL');
  await pressButtons('Done');
  await generateAudio();
  await pressButtons('Play', 'Stop', 'Export WAV');
}

async function deleteHistory() {
  await pressRole('tab', 'Settings');
  await pressButtons('Delete all history', 'Delete all');
}

it('acceptance check 11: every flow works without a network and makes no request', async () => {
  const services = createFakeServices();
  await launchApp(services);

  await pressButton('Continue');
  await changeSettings();
  await receivePicture(services);
  await reviewSession();
  await transmitPhoto(services);
  const sessions = await querySessions(services);
  await deleteHistory();

  expect(sessions).toMatchObject([
    { direction: 'rx', status: 'partial', note: '14.230 MHz' },
    { direction: 'tx', status: 'exported' },
  ]);
  expect(services.photoLibrary.savedImages).toHaveLength(1);
  expect(services.shareSheet.sharedFiles).toHaveLength(3);
  expect(await querySessions(services)).toEqual([]);
  expect(takeNetworkRequests()).toEqual([]);
});

it('logs a network request whose error is caught', () => {
  expect(() => fetch('data:,')).toThrow('Unexpected network request');

  expect(takeNetworkRequests()).toEqual(['fetch(data:,)']);
});

describe('first-run notice', () => {
  it.each(['/', '/history', '/session/unknown', '/unknown'])(
    'comes before %s on a fresh install',
    async (initialUrl) => {
      await launchApp(createFakeServices(), initialUrl);

      expect(screen.getByText('Follow local radio rules')).toBeOnTheScreen();
      expect(screen).toHavePathname('/notice');
    },
  );

  it('leads to Receive', async () => {
    await launchApp(createFakeServices());

    await pressButton('Continue');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Receive');
  });

  it('stays accepted after a relaunch', async () => {
    const services = createFakeServices();
    await launchApp(services);
    await pressButton('Continue');

    screen.unmount();
    await launchApp(services);

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

it('leads from an unknown link back to Receive', async () => {
  await renderApp({ initialUrl: '/unknown' });

  await pressButton('Go to Receive');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('leads back to Receive from a screen that throws on every render', async () => {
  await renderApp();
  // React logs the error that the boundary catches.
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(format, 'formatModeSummary').mockImplementation(() => {
      throw new Error('Render failure');
    }),
  ];

  await pressRole('tab', 'Settings');
  await pressButton('Try again');
  spies.forEach((spy) => spy.mockRestore());

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
