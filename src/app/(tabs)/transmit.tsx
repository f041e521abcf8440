import { FramingScreen } from '@/components/transmit/FramingScreen';
import { OutputScreen } from '@/components/transmit/OutputScreen';
import { useTransmitState } from '@/context/TransmitContext';

export default function TransmitScreen() {
  const transmission = useTransmitState((state) => state.transmission);
  return transmission ? <OutputScreen transmission={transmission} /> : <FramingScreen />;
}
