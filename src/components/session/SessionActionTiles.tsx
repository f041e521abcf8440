import { router } from 'expo-router';

import { ActionTile, ActionTileRow } from '@/components/ui/ActionTile';
import { WarningBanner } from '@/components/ui/WarningBanner';
import { useSessionStore } from '@/context/StorageContext';
import { useTransmitter } from '@/context/TransmitContext';
import { useSessionActions } from '@/hooks/useSessionActions';
import type { Session } from '@/services/storage/session';

import { PlaybackControls } from './PlaybackControls';

export function SessionActionTiles({ session, hasImage }: { session: Session; hasImage: boolean }) {
  const { saveToPhotos, shareImage, exportWav } = useSessionActions();
  const transmitter = useTransmitter();

  function openInTransmit() {
    void transmitter.loadSession(session.id);
    router.dismissTo('/transmit');
  }

  return (
    <>
      <ActionTileRow>
        <ActionTile
          icon="download-outline"
          label="Save to Photos"
          disabled={!hasImage}
          onPress={() => saveToPhotos(session)}
        />
        <ActionTile icon="share-outline" label="Share image" disabled={!hasImage} onPress={() => shareImage(session)} />
        {session.direction === 'tx' && <ActionTile icon="repeat" label="Re-encode" onPress={openInTransmit} />}
      </ActionTileRow>
      {session.status !== 'receiving' && <AudioActions session={session} onExport={() => exportWav(session)} />}
    </>
  );
}

function AudioActions({ session, onExport }: { session: Session; onExport: () => void }) {
  const store = useSessionStore();
  if (session.audioPath === null) return null;

  // Kept audio starts before the picture, so it is longer than `session.durationMs`.
  const durationMs = store.measureWavDurationMs(session.audioPath, session.sampleRate);
  if (durationMs === 0) {
    return <WarningBanner title="Audio unavailable" description="Its file is no longer on this phone." />;
  }
  return <PlaybackControls session={session} durationMs={durationMs} onExport={onExport} />;
}
