import { launchStorage } from '../../../test/storage/storageAssertions';

it('starts with the documented defaults', async () => {
  const { settingsStore } = await launchStorage();

  expect(settingsStore.getSettings()).toMatchObject({
    keepAudio: false,
    sampleRate: 48000,
    defaultTxMode: 'martin1',
    autoSave: false,
    slantCorrection: true,
    noticeAccepted: false,
  });
});

it('keeps changes across a launch', async () => {
  const { devices, settingsStore } = await launchStorage();
  const changes = {
    keepAudio: true,
    sampleRate: 44100,
    lastOverlay: { overlayText: `N0CALL "73'`, overlayPosition: 'bottomRight', overlayColor: 'yellow' },
  };

  await settingsStore.updateSettings(changes);

  expect((await launchStorage(devices)).settingsStore.getSettings()).toMatchObject(changes);
});

it.each(['22050', '"fast"', '{not json'])('replaces only the invalid stored value %s by its default', async (value) => {
  const { devices, settingsStore } = await launchStorage();
  await settingsStore.updateSettings({ keepAudio: true });
  await (await devices.openDatabase()).run("INSERT INTO Settings VALUES ('sampleRate', ?)", [value]);

  expect((await launchStorage(devices)).settingsStore.getSettings()).toMatchObject({
    keepAudio: true,
    sampleRate: 48000,
  });
});
