import { CanvasMessage } from '@/components/ui/CanvasMessage';

export function LoadErrorMessage({ title, onRetry }: { title: string; onRetry: () => void }) {
  return (
    <CanvasMessage
      icon="alert"
      title={title}
      description="Nothing has been changed or deleted."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
