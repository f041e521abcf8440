import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { CanvasMessage } from '@/components/ui/CanvasMessage';
import { Screen } from '@/components/ui/Screen';
import { APP_NAME } from '@/constants/app';

export default function NotFoundScreen() {
  return (
    <Screen hasBottomInset footer={<Button label="Go to Receive" onPress={() => router.dismissTo('/')} />}>
      <CanvasMessage icon="help" title="Screen not found" description={`${APP_NAME} cannot open this link.`} />
    </Screen>
  );
}
