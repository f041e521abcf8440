import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Slider } from '@/components/ui/Slider';
import { spacing } from '@/constants/theme';
import { usePlaybackController } from '@/context/PlaybackContext';
import { useSettings } from '@/hooks/useSettings';

/** Also the lowest volume, so that a remembered setting is never silent. */
const STEP_PERCENT = 5;

export function VolumeCard() {
  const playback = usePlaybackController();
  const { settings, updateSettings } = useSettings();
  const volumePercent = Math.round(settings.playbackVolume * 100);

  function setVolumePercent(percent: number) {
    if (percent === volumePercent) return;
    playback.setVolume(percent / 100);
    void updateSettings({ playbackVolume: percent / 100 });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="body" isChrome style={styles.fill}>
          Playback volume
        </AppText>
        <AppText variant="monoMedium" color="textSecondary" isChrome>
          {`${volumePercent}%`}
        </AppText>
      </View>
      <View style={styles.row}>
        <Icon name="volume-low" color="textTertiary" />
        <Slider
          label="Playback volume"
          valueText={`${volumePercent}%`}
          minimumValue={STEP_PERCENT}
          maximumValue={100}
          step={STEP_PERCENT}
          value={volumePercent}
          onValueChange={setVolumePercent}
          style={styles.fill}
        />
        <Icon name="volume-high" color="textTertiary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
