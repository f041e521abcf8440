import { act, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { ReceiverProvider, useReceiver } from '@/context/ReceiverContext';
import { StorageProvider } from '@/context/StorageContext';

import { FakeSqlDatabase } from '../../test/fakes/FakeSqlDatabase';
import { advanceTime, pressButton } from '../../test/interactions';
import { createHeader, createRows, createWav } from '../../test/receive/receiveSignals';
import { renderComponent } from '../../test/renderComponent';
import { useLeaveAppGuard } from './useLeaveAppGuard';

const ACTION_DURATION_MS = 5000;

function Controls({ action }) {
  const receiver = useReceiver();
  const guardLeaveApp = useLeaveAppGuard();
  return (
    <>
      <Button label="Start" onPress={() => receiver.start()} />
      <Button label="Share" onPress={() => guardLeaveApp(action)} />
    </>
  );
}

async function renderControls() {
  // sql.js loads in real time, which fake timers would not wait for.
  await FakeSqlDatabase.open();
  const action = jest.fn(() => new Promise((resolve) => setTimeout(resolve, ACTION_DURATION_MS)));
  const { pcmSource } = renderComponent(
    <StorageProvider>
      <ReceiverProvider>
        <Controls action={action} />
      </ReceiverProvider>
    </StorageProvider>,
  );
  return { pcmSource, action };
}

async function shareDuringPicture() {
  const context = await renderControls();
  await pressButton('Start');
  await act(async () => context.pcmSource.playWav(createWav(createHeader(), createRows(0, 8))));
  await pressButton('Share');
  return context;
}

it('releases the microphone for the action and listens again afterwards', async () => {
  const { pcmSource } = await renderControls();
  await pressButton('Start');

  await pressButton('Share');
  expect(pcmSource.isCapturing).toBe(false);
  await advanceTime(ACTION_DURATION_MS);

  expect(pcmSource.isCapturing).toBe(true);
});

it('does not start a receiver that was idle', async () => {
  const { pcmSource, action } = await renderControls();

  await pressButton('Share');
  await advanceTime(ACTION_DURATION_MS);

  expect(action).toHaveBeenCalled();
  expect(pcmSource.isCapturing).toBe(false);
});

it('keeps receiving, and skips the action, when the user declines', async () => {
  const { pcmSource, action } = await shareDuringPicture();

  await pressButton('Keep receiving');

  expect(action).not.toHaveBeenCalled();
  expect(pcmSource.isCapturing).toBe(true);
});

it('runs the action once the user agrees to stop', async () => {
  const { action } = await shareDuringPicture();
  expect(screen.getByText('Stop receiving?')).toBeOnTheScreen();

  await pressButton('Stop and continue');

  expect(action).toHaveBeenCalledTimes(1);
});
