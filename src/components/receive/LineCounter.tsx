import { AppText } from '@/components/ui/AppText';
import type { Mode } from '@/sstv/modes';

/** The `counter` of a `StatusRow`: "298 / 496 lines", or "0 lines" without a picture. */
export function LineCounter({ rowCount, mode }: { rowCount: number; mode: Mode | null }) {
  return (
    <>
      <AppText variant="monoLarge" color={mode ? 'textPrimary' : 'textTertiary'} isBold={mode !== null}>
        {rowCount}
      </AppText>
      <AppText variant="monoLarge" color="textTertiary">
        {mode ? ` / ${mode.height} ` : ' '}
      </AppText>
      <AppText variant="label" color="textTertiary">
        lines
      </AppText>
    </>
  );
}
