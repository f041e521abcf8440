import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImageCanvas } from '@/components/receive/ImageCanvas';
import { ReceiveControls } from '@/components/receive/ReceiveControls';
import { ReceiveModePicker } from '@/components/receive/ReceiveModePicker';
import { ReceiveStatus } from '@/components/receive/ReceiveStatus';
import { ResultSheet } from '@/components/receive/ResultSheet';
import { SignalPanel } from '@/components/receive/SignalPanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader, useHeaderHeight } from '@/components/ui/ScreenHeader';
import { useInterruptionToast } from '@/hooks/useInterruptionToast';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** That of the tallest modes, 320×256. */
const CANVAS_ASPECT_RATIO = 5 / 4;

export default function ReceiveScreen() {
  const [canvasSize, handleCanvasLayout] = useLayoutSize();
  const [isModePickerOpen, setIsModePickerOpen] = useState(false);
  const isFocused = useIsFocused();
  const maxCanvasHeight = useSafeAreaFrame().width / CANVAS_ASPECT_RATIO;
  const canvasTop = useSafeAreaInsets().top + useHeaderHeight();
  useInterruptionToast(!isFocused);

  return (
    <Screen footer={<ReceiveControls />}>
      <ScreenHeader
        title="Receive"
        trailing={<ReceiveModePicker isOpen={isModePickerOpen} onOpenChange={setIsModePickerOpen} />}
      />
      <View onLayout={handleCanvasLayout} style={[styles.canvas, { height: maxCanvasHeight }]}>
        <ImageCanvas {...canvasSize} />
      </View>
      <ReceiveStatus />
      <SignalPanel />
      <ResultSheet top={canvasTop + canvasSize.height} isHidden={!isFocused || isModePickerOpen} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Only the canvas shrinks, so that the main button stays on screen on any phone and at any text size.
  canvas: { flexShrink: 1 },
});
