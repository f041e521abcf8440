import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { useSessionStore } from '@/context/StorageContext';
import type { Session } from '@/services/storage/session';

interface SessionPictureProps {
  session: Session;
  /** The session's `imagePath` or `thumbPath`. */
  path: string;
  /** Shown when the file is missing or unreadable. */
  fallback: ReactNode;
}

/** Fills its parent. Rows that never arrived are covered, so that they cannot be mistaken for black ones. */
export function SessionPicture({ session, path, fallback }: SessionPictureProps) {
  const store = useSessionStore();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  if (failedPath === path) return fallback;

  const decodedPercent = (100 * session.linesDecoded) / session.linesTotal;
  return (
    <>
      {/* A disk cache would keep a copy of the picture after its session is deleted. */}
      <Image
        source={{ uri: store.getUri(path) }}
        cachePolicy="memory"
        onError={() => setFailedPath(path)}
        style={styles.image}
      />
      {decodedPercent < 100 && <View style={[styles.missingRows, { top: `${decodedPercent}%` }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  missingRows: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.surfaceRaised },
});
