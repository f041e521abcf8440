import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, durationsMs, radius } from '@/constants/theme';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for a thumb and for a screen reader, and it looks the same on both platforms. */
export function SwitchRow({ icon, title, description, isOn, onChange }: SwitchRowProps) {
  return (
    <PressableScale
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={description}
      haptic="selection"
      onPress={() => onChange(!isOn)}
    >
      <ListRow icon={icon} title={title} description={description} trailing={<SwitchIndicator isOn={isOn} />} />
    </PressableScale>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(isOn ? colors.accent : colors.track, { duration: durationsMs.transition }),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.transition }) }],
  }));
  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill, backgroundColor: colors.textPrimary },
});
