import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';
import { MODES, type ModeId } from '@/sstv/modes';

import { AppText, ChromeTextScope } from './AppText';
import { BottomSheet } from './BottomSheet';
import { ListGroup } from './ListGroup';
import { ModeRow } from './ModeRow';
import { RadioRow } from './RadioRow';
import { SectionHeader } from './SectionHeader';

export const AUTO_MODE_LABEL = 'Auto (VIS)';

interface ModePickerSheetProps {
  isOpen: boolean;
  /** Also called after a selection. */
  onClose: () => void;
  title: string;
  /** Null selects Auto. */
  selectedModeId: ModeId | null;
  onSelectMode: (modeId: ModeId) => void;
  /** Adds the Auto row. */
  onSelectAuto?: () => void;
}

export function ModePickerSheet({
  isOpen,
  onClose,
  title,
  selectedModeId,
  onSelectMode,
  onSelectAuto,
}: ModePickerSheetProps) {
  function selectMode(modeId: ModeId) {
    onSelectMode(modeId);
    onClose();
  }

  function selectAuto() {
    onSelectAuto?.();
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title} hasCloseButton>
      {onSelectAuto && <AutoSection isSelected={selectedModeId === null} onPress={selectAuto} />}
      <ListGroup cardStyle={styles.card}>
        {MODES.map((mode) => (
          <ModeRow
            key={mode.id}
            mode={mode}
            isSelected={mode.id === selectedModeId}
            onPress={() => selectMode(mode.id)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

function AutoSection({ isSelected, onPress }: { isSelected: boolean; onPress: () => void }) {
  return (
    <ChromeTextScope>
      <RadioRow
        aria-label={AUTO_MODE_LABEL}
        isSelected={isSelected}
        onPress={onPress}
        style={[styles.card, styles.autoRow, isSelected && styles.selectedAutoRow]}
      >
        <View style={styles.autoText}>
          <AppText variant="body" isBold>
            {AUTO_MODE_LABEL}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            Detects the mode from the VIS header
          </AppText>
        </View>
      </RadioRow>
      <View style={styles.fixedModeHeader}>
        <SectionHeader title="Fixed mode" />
        <AppText variant="caption" color="textTertiary">
          Skips VIS, waits for line sync
        </AppText>
      </View>
    </ChromeTextScope>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.control, backgroundColor: colors.surfaceRaised },
  autoRow: { minHeight: 72, paddingVertical: spacing.sm },
  selectedAutoRow: { boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
  autoText: { flex: 1, gap: 2 },
  fixedModeHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
