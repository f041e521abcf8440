import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { OVERLAY_COLORS, OVERLAY_POSITIONS, type Overlay } from '@/services/imaging/framing';

import { CallsignField } from './CallsignField';
import { ColorSwatch } from './ColorSwatch';
import { CornerTile } from './CornerTile';

interface CallsignFormProps {
  initialOverlay: Overlay;
  onChange: (overlay: Overlay) => void;
}

/** Keeps its own copy of the overlay, because a sheet's props arrive one commit late, which would move the caret. */
export function CallsignForm({ initialOverlay, onChange }: CallsignFormProps) {
  const [overlay, setOverlay] = useState(initialOverlay);
  // Without the headers the sheet leaves the whole frame in view on a small phone.
  const hasHeaders = !useIsCompact();

  function updateOverlay(changes: Partial<Overlay>) {
    const nextOverlay = { ...overlay, ...changes };
    setOverlay(nextOverlay);
    onChange(nextOverlay);
  }

  return (
    <View style={styles.form}>
      <CallsignField value={overlay.overlayText} onChange={(overlayText) => updateOverlay({ overlayText })} />
      {hasHeaders && <SectionHeader title="Position" style={styles.header} />}
      <View role="radiogroup" aria-label="Position" style={styles.tiles}>
        {OVERLAY_POSITIONS.map((position) => (
          <CornerTile
            key={position}
            position={position}
            isSelected={position === overlay.overlayPosition}
            onPress={() => updateOverlay({ overlayPosition: position })}
          />
        ))}
      </View>
      {hasHeaders && <SectionHeader title="Colour" style={styles.header} />}
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {OVERLAY_COLORS.map((color) => (
          <ColorSwatch
            key={color}
            color={color}
            isSelected={color === overlay.overlayColor}
            onPress={() => updateOverlay({ overlayColor: color })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  header: { marginTop: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
});
