import { Portal } from '@gorhom/portal';

import { durationsMs } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useRetainedValue } from '@/hooks/useRetainedValue';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A sheet above the whole app. It is mounted only while it shows, and keeps its last content while it leaves. */
export function BottomSheet(props: SheetPanelProps) {
  const { isOpen, onClose } = props;
  const panelProps = useRetainedValue(isOpen ? props : null, durationsMs.sheetExit);
  useBackButton(isOpen, onClose);

  if (panelProps === null) return null;
  return (
    <Portal>
      <SheetPanel {...panelProps} isOpen={isOpen} />
    </Portal>
  );
}
