import { ReceiveController } from '@/services/receive/ReceiveController';
import type { ReceiverNotice } from '@/services/receive/receiverState';
import { openStorage } from '@/services/storage/openStorage';
import type { Settings } from '@/services/storage/settings';

import { createFakeStorageDevices } from '../fakes/createFakeStorageDevices';
import { FakePcmSource } from '../fakes/FakePcmSource';
import { SAMPLE_RATE } from '../signals/audio';
import { createFade, createHeader, createRows } from './receiveSignals';

type TestReceiver = Awaited<ReturnType<typeof createTestReceiver>>;

/** Builds an idle receiver on the real decoder and real storage, and switches to fake timers. */
export async function createTestReceiver(settings: Partial<Settings> = {}) {
  const devices = { ...createFakeStorageDevices(), pcmSource: new FakePcmSource() };
  const { sessionStore, settingsStore } = await openStorage(devices);
  await settingsStore.updateSettings(settings);
  jest.useFakeTimers();
  const receiver = new ReceiveController({ ...devices, sessionStore, settingsStore });
  const notices: ReceiverNotice[] = [];
  receiver.subscribeToNotices((notice) => notices.push(notice));

  /** Plays one second at a time, and lets timers and writes keep pace with the audio. */
  async function playAudio(...parts: Float32Array[]): Promise<void> {
    for (const part of parts) {
      for (let offset = 0; offset < part.length; offset += SAMPLE_RATE) {
        const samples = part.subarray(offset, offset + SAMPLE_RATE);
        devices.pcmSource.playSamples(samples, SAMPLE_RATE);
        await jest.advanceTimersByTimeAsync((1000 * samples.length) / SAMPLE_RATE);
      }
    }
  }

  /** Stops, and waits for the last write and the result sheet. */
  async function stopReceiver(): Promise<void> {
    await receiver.stop();
    await jest.advanceTimersByTimeAsync(1000);
  }

  /** Waits for pending writes, and returns the sessions newest first. */
  async function listSessions() {
    await jest.advanceTimersByTimeAsync(0);
    return (await sessionStore.listSessions()).sessions;
  }

  return { ...devices, devices, sessionStore, settingsStore, receiver, notices, playAudio, stopReceiver, listSessions };
}

export async function startTestReceiver(settings?: Partial<Settings>) {
  const context = await createTestReceiver(settings);
  await context.receiver.start();
  return context;
}

/** Receives 20 rows and stops, which opens the result sheet. */
export async function receiveAndStop(context: TestReceiver): Promise<TestReceiver> {
  await context.receiver.start();
  await context.playAudio(createHeader(), createRows(0, 20));
  await context.stopReceiver();
  return context;
}

/** Receives 20 rows and then a fade until row 64, which opens the result sheet while the picture can still resume. */
export async function receiveAndLoseSignal(context: TestReceiver): Promise<TestReceiver> {
  await context.playAudio(createHeader(), createRows(0, 20), createFade(20, 64));
  return context;
}
