import { usePathname, useSegments } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RECEIVE_PROGRESS_BAR_HEIGHT } from '@/components/receive/ReceiveProgressBar';
import { useHasOpenSheet } from '@/components/ui/SheetHost';
import { Toast } from '@/components/ui/Toast';
import { useReceiverState } from '@/context/ReceiverContext';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import { isPictureArriving } from '@/services/receive/receiverState';

/** The toast, placed above whichever bars are visible. */
export function AppToast() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const hasOpenSheet = useHasOpenSheet();
  const isReceiveTab = usePathname() === '/';
  const hasTabBar = useSegments()[0] === '(tabs)' && !hasOpenSheet;
  const hasProgressBar = useReceiverState(isPictureArriving) && !isReceiveTab;
  const barsHeight = tabBarHeight + (hasProgressBar ? RECEIVE_PROGRESS_BAR_HEIGHT : 0);

  return <Toast bottomOffset={hasTabBar ? barsHeight : insets.bottom} />;
}
