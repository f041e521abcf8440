import { TransmitScreen } from '@/components/transmit/TransmitScreen';
import { TransmitProvider } from '@/context/TransmitContext';

export default function TransmitRoute() {
  return (
    <TransmitProvider>
      <TransmitScreen />
    </TransmitProvider>
  );
}
