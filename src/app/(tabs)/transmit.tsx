import { FramingScreen } from '@/components/transmit/FramingScreen';
import { OutputScreen } from '@/components/transmit/OutputScreen';
import { ChromeTextScope } from '@/components/ui/AppText';
import { useTransmitState } from '@/context/TransmitContext';

export default function TransmitScreen() {
  const transmission = useTransmitState((state) => state.transmission);
  return (
    <ChromeTextScope>{transmission ? <OutputScreen transmission={transmission} /> : <FramingScreen />}</ChromeTextScope>
  );
}
