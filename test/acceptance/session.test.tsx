import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { renderWithSessions } from '../storage/renderWithSessions';
import { addReception, addTransmission, createProgress } from '../storage/sessionBuilders';

const addReceptionWithAudio = (store) => addReception(store, { audioDurationS: 10 });

async function typeNote(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Note'), text);
  await advanceTime(0);
}

it('shows the metadata, with the start time in UTC', async () => {
  await renderWithSessions((store) => addReception(store, { progress: createProgress('partial', 100) }));

  expect(await screen.findByText('2024-01-08 · 09:32:00 UTC')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: /).map((field) => field.props['aria-label'])).toEqual([
    'VIS code: 8',
    'Duration: 0:15',
    'Lines decoded: 100 / 240',
    'Size: 320×240',
    'Sample rate: 8000 Hz',
    'Slant correction: +21 ppm',
  ]);
});

describe('the note', () => {
  it('is stored as it is typed', async () => {
    const { store, session } = await renderWithSessions(addReception);

    await typeNote('14.230 MHz');

    expect(screen.getByText('10 / 200')).toBeOnTheScreen();
    expect(await store.getSession(session.id)).toMatchObject({ note: '14.230 MHz' });
  });

  it('stores the first 200 characters of a longer input', async () => {
    const { store, session } = await renderWithSessions(addReception);

    await typeNote('x'.repeat(205));

    expect(await store.getSession(session.id)).toMatchObject({ note: 'x'.repeat(200) });
  });

  it('reports a failed save, and is stored when the session is opened again', async () => {
    const { services, store, session } = await renderWithSessions(addReception);
    jest.spyOn(await services.openDatabase(), 'run').mockRejectedValueOnce(new Error('database or disk is full'));
    await typeNote('14.230 MHz');
    expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton(/^Robot 36, /);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('14.230 MHz');
    expect(await store.getSession(session.id)).toMatchObject({ note: '14.230 MHz' });
  });
});

describe('Save to Photos', () => {
  it('asks for access, then adds the stored PNG', async () => {
    const { services, session } = await renderWithSessions(addReception);
    services.photoLibrary.permission = 'undetermined';

    await pressButton('Save to Photos');

    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
    expect(services.photoLibrary.savedImages).toEqual([services.fileStore.readBytes(session.imagePath)]);
  });

  it('links to the system settings when access is denied', async () => {
    const { services } = await renderWithSessions(addReception);
    services.photoLibrary.permission = 'denied';

    await pressButton('Save to Photos');
    await pressButton('Settings');

    expect(services.systemSettings.openCount).toBe(1);
  });

  it('reports a failure of the photo library', async () => {
    const { services } = await renderWithSessions(addReception);
    jest.spyOn(services.photoLibrary, 'saveImage').mockRejectedValueOnce(new Error('no space'));

    await pressButton('Save to Photos');

    expect(await screen.findByText('Couldn’t save the image')).toBeOnTheScreen();
  });
});

it.each([
  ['Share image', 'skyraster-20240108-093200Z-robot36.png', 'image/png'],
  ['Export WAV', 'skyraster-20240108-093200Z-robot36.wav', 'audio/wav'],
])('%s shares %s', async (buttonName, fileName, mimeType) => {
  const { services } = await renderWithSessions(addReceptionWithAudio);

  await pressButton(buttonName);

  expect(services.shareSheet.sharedFiles).toMatchObject([{ fileName, mimeType }]);
});

it.each([
  ['complete', addReceptionWithAudio],
  ['exported', addTransmission],
])('changes the status on Export WAV for a transmission only: %s', async (expectedStatus, addSession) => {
  const { store, session } = await renderWithSessions(addSession);

  await pressButton('Export WAV');

  expect(await store.getSession(session.id)).toMatchObject({ status: expectedStatus });
});

describe('Play audio', () => {
  it('shows the position and the length of the WAV', async () => {
    await renderWithSessions(addReceptionWithAudio);

    await pressButton('Play audio');
    await advanceTime(3000);

    expect(screen.getByText('0:03 / 0:10')).toBeOnTheScreen();
  });

  it.each([[['Stop audio']], [['Back']], [['Delete session', 'Delete']]])(
    'ends after pressing %j',
    async (buttonNames) => {
      const { services } = await renderWithSessions(addReceptionWithAudio);
      await pressButton('Play audio');
      await advanceTime(1000);
      expect(services.audioPlayer.activePlaybacks).toHaveLength(1);

      for (const name of buttonNames) await pressButton(name);

      expect(services.audioPlayer.activePlaybacks).toEqual([]);
    },
  );
});

it('returns to History after Delete, with the files gone', async () => {
  const { services } = await renderWithSessions(addReceptionWithAudio);

  await pressButton('Delete session');
  await pressButton('Delete');

  expect(await screen.findByText(/^No images yet/)).toBeOnTheScreen();
  expect(services.fileStore.listFiles()).toEqual([]);
});

it('restores the photo, framing, callsign and mode on Re-encode', async () => {
  const placement = { fit: 'free', scale: 1.5, offsetX: 0.1, offsetY: 0 };
  const framingJson = JSON.stringify({
    ...placement,
    overlayText: 'N0CALL',
    overlayPosition: 'bottomRight',
    overlayColor: 'red',
  });
  await renderWithSessions((store) => addTransmission(store, { modeId: 'pd90', framingJson }));

  await pressButton('Re-encode');

  expect(await screen.findByRole('radio', { name: 'Free', checked: true })).toBeOnTheScreen();
  expect(screen.queryByText('No image chosen')).toBeNull();
  for (const text of ['1.50×', 'N0CALL', 'PD 90']) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('explains a Re-encode whose source photo is missing', async () => {
  const { services, session } = await renderWithSessions(addTransmission);
  services.fileStore.deleteFile(session.sourcePath);

  await pressButton('Re-encode');

  expect(await screen.findByText('The original photo is missing')).toBeOnTheScreen();
});

it('explains missing files, and offers no action that needs them', async () => {
  const { services, session } = await renderWithSessions(addReceptionWithAudio, '/history');
  services.fileStore.deleteDirectory(`sessions/${session.id}`);

  await pressButton(/^Robot 36, /);

  expect(await screen.findAllByText(/^(Image|Audio) unavailable$/)).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
  expect(screen.queryByText('Export WAV')).toBeNull();
});

it('leads from an unknown id to History', async () => {
  await renderApp({ initialUrl: '/session/unknown' });
  expect(await screen.findByText('Session not found')).toBeOnTheScreen();

  await pressButton('Open History');

  expect(await screen.findByText(/^No images yet/)).toBeOnTheScreen();
});
