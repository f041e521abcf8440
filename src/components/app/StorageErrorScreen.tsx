import { CanvasMessage } from '@/components/ui/CanvasMessage';
import { Screen } from '@/components/ui/Screen';
import { APP_NAME } from '@/constants/app';
import type { StorageErrorProps } from '@/context/StorageContext';
import { NewerFormatError } from '@/services/storage/schema';

export function StorageErrorScreen({ error, onRetry }: StorageErrorProps) {
  return (
    <Screen hasBottomInset>
      {error instanceof NewerFormatError ? (
        <CanvasMessage
          icon="arrow-up"
          title={`Update ${APP_NAME}`}
          description="Your history was saved by a newer version of the app. Nothing has been changed. Install the latest version to open it."
        />
      ) : (
        <CanvasMessage
          icon="alert"
          title="Couldn’t open your history"
          description="Nothing has been changed or deleted. Check that the phone has free space, then try again."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      )}
    </Screen>
  );
}
