import { StyleSheet, View } from 'react-native';

import { ActionTile, ActionTileRow } from '@/components/ui/ActionTile';
import { AppText, ChromeTextScope } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatusRow } from '@/components/ui/StatusRow';
import { WarningBanner } from '@/components/ui/WarningBanner';
import { spacing } from '@/constants/theme';
import { useReceiver, useReceiverState } from '@/context/ReceiverContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSessionActions } from '@/hooks/useSessionActions';
import type { ReceiveResult, ResultSelection } from '@/services/receive/receiverState';
import { getResultTitle } from '@/services/receive/receiverText';
import type { Session } from '@/services/storage/session';
import { formatDayAndTime, formatDimensions, formatTimer } from '@/text/format';
import { STORAGE_ERROR_TITLE } from '@/text/messages';

import { LineCounter } from './LineCounter';
import { ReadoutRow } from './ReadoutRow';

interface ResultSheetProps {
  /** The bottom of the canvas, from the top of the window. */
  top: number;
  /** Hides the sheet without closing it. */
  isHidden: boolean;
}

export function ResultSheet({ top, isHidden }: ResultSheetProps) {
  const receiver = useReceiver();
  const result = useReceiverState((state) => state.result);
  const gap = useIsCompact() ? spacing.sm : spacing.xl;

  function listenAgain() {
    receiver.closeResult();
    void receiver.start();
  }

  return (
    <BottomSheet
      isOpen={result !== null && !isHidden}
      onClose={() => receiver.closeResult()}
      isModal={false}
      top={top}
      footer={<Button icon="mic" label="Listen again" onPress={listenAgain} />}
    >
      {result && (
        <ChromeTextScope>
          <View style={{ gap }}>
            <ResultSummary result={result} />
            {result.hasSaveFailed ? <SaveError /> : <ResultActions session={result.session} />}
            <KeepSelector result={result} />
          </View>
        </ChromeTextScope>
      )}
    </BottomSheet>
  );
}

function ResultSummary({ result: { mode, isComplete, rowCount, durationMs, readouts } }: { result: ReceiveResult }) {
  const isCompact = useIsCompact();
  return (
    <View>
      <StatusRow
        indicator={
          <Icon
            name={isComplete ? 'checkmark-circle' : 'alert-circle'}
            size={22}
            color={isComplete ? 'success' : 'warning'}
          />
        }
        title={getResultTitle(isComplete)}
        titleColor={isComplete ? 'textPrimary' : 'warning'}
        modeName={mode.name}
        detail={formatDimensions(mode)}
        counter={<LineCounter rowCount={rowCount} mode={mode} />}
        counterDetail={
          <>
            <AppText variant="label" color="textTertiary">
              {'in '}
            </AppText>
            {formatTimer(durationMs)}
          </>
        }
      />
      {!isCompact && (
        <>
          <Divider />
          <ReadoutRow readouts={readouts} />
          <Divider />
        </>
      )}
    </View>
  );
}

function ResultActions({ session }: { session: Session | null }) {
  const receiver = useReceiver();
  const { saveToPhotos, shareImage } = useSessionActions();

  async function handleSave() {
    if (session && (await saveToPhotos(session))) receiver.markSavedToPhotos(session);
  }

  return (
    <ActionTileRow>
      <ActionTile isOnSheet icon="download-outline" label="Save to Photos" disabled={!session} onPress={handleSave} />
      <ActionTile
        isOnSheet
        icon="share-outline"
        label="Share image"
        disabled={!session}
        onPress={() => session && void shareImage(session)}
      />
    </ActionTileRow>
  );
}

function SaveError() {
  const receiver = useReceiver();
  return (
    <ActionTileRow>
      <View style={styles.banner}>
        <WarningBanner title={STORAGE_ERROR_TITLE} description="Free up some space." />
      </View>
      <ActionTile
        isOnSheet
        icon="refresh"
        label="Retry"
        onPress={() => void receiver.retrySaves()}
        style={styles.retryTile}
      />
    </ActionTileRow>
  );
}

function KeepSelector({ result }: { result: ReceiveResult }) {
  const { selection, session, hasSaveFailed, startedAt, isInPhotos } = result;
  const receiver = useReceiver();
  const isKept = selection === 'keep';
  const unsavedTitle = hasSaveFailed ? 'Not saved yet' : 'Saving…';
  const keptTitle = session ? 'Saved in History' : unsavedTitle;
  const discardDetail = isInPhotos ? 'The copy in Photos stays' : 'When this sheet closes';
  return (
    <View style={styles.keepRow}>
      <View style={styles.keepColumn}>
        <AppText variant="body">{isKept ? keptTitle : 'Will be deleted'}</AppText>
        <AppText variant="caption" color="textTertiary">
          {isKept ? formatDayAndTime(startedAt) : discardDetail}
        </AppText>
      </View>
      <SegmentedControl<ResultSelection>
        label="Keep or discard the picture"
        options={[
          { value: 'keep', label: 'Keep', icon: isKept ? 'checkmark' : undefined },
          { value: 'discard', label: 'Discard', isDestructive: true },
        ]}
        value={selection}
        onChange={(nextSelection) => receiver.selectResult(nextSelection)}
        style={styles.keepColumn}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flex: 3.4 },
  retryTile: { minHeight: 0, gap: spacing.xs },
  keepRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  keepColumn: { flex: 1 },
});
