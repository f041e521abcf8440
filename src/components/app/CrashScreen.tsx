import type { ErrorBoundaryProps } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CanvasMessage } from '@/components/ui/CanvasMessage';
import { Screen } from '@/components/ui/Screen';
import { HapticsProvider } from '@/context/HapticsContext';

/** Replaces the whole app, providers included, after an error during rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <HapticsProvider>
      <Screen
        hasBottomInset
        footer={
          <>
            <AppText variant="caption" color="textTertiary" isCentered isChrome numberOfLines={3} selectable>
              {error.message}
            </AppText>
            <Button label="Try again" icon="refresh" onPress={retry} />
          </>
        }
      >
        <CanvasMessage icon="alert" title="Something went wrong" description="The pictures in your History are safe." />
      </Screen>
    </HapticsProvider>
  );
}
