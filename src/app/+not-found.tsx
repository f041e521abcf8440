import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { CanvasMessage } from '@/components/ui/CanvasMessage';
import { Screen } from '@/components/ui/Screen';
import { APP_NAME } from '@/constants/app';

export default function NotFoundScreen() {
  return (
    <Screen hasBottomInset footer={<Button label="Go to Receive" onPress={() => router.replace('/')} />}>
      <CanvasMessage
        icon="help"
        title="Screen not found"
        description={`This link does not lead anywhere in ${APP_NAME}.`}
      />
    </Screen>
  );
}
