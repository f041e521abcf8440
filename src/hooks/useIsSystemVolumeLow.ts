import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/context/ServicesContext';

const MIN_RECOMMENDED_VOLUME = 0.5;
/** Short enough that the warning seems to follow the volume buttons. */
const POLL_INTERVAL_MS = 500;

/** Polls while the screen is focused. A volume that cannot be read does not count as low. */
export function useIsSystemVolumeLow(): boolean {
  const { systemVolume } = useServices();
  const { data: volume = null } = useQuery({
    queryKey: ['systemVolume'],
    queryFn: () => systemVolume.getVolume(),
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return volume !== null && volume < MIN_RECOMMENDED_VOLUME;
}
