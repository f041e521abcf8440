import { screen } from 'expo-router/testing-library';

import * as format from '@/text/format';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton, pressRole } from '../interactions';
import { launchApp, renderApp } from '../renderApp';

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
