import type { CSSProperties } from 'react';

import { APP_NAME } from '@/constants/app';
import { colors, radius, spacing } from '@/constants/theme';

import { SCENARIO_NAMES } from './browserServices';

/** The preview at the size of a phone, beside links to its scenarios. */
export function PhoneFrame({ scenarioName }: { scenarioName: string | null }) {
  return (
    <div style={styles.page}>
      <iframe title={APP_NAME} src={location.href} style={styles.phone} />
      <nav aria-label="Scenarios" style={styles.scenarios}>
        <strong>Scenarios</strong>
        {[null, ...SCENARIO_NAMES].map((name) => (
          <a
            key={name}
            href={name === null ? '/' : `/?scenario=${name}`}
            style={{ color: name === scenarioName ? colors.accentLight : colors.textTertiary, textDecoration: 'none' }}
          >
            {name ?? 'default'}
          </a>
        ))}
      </nav>
    </div>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    background: colors.surfaceRaised,
    color: colors.textPrimary,
    font: '14px system-ui, sans-serif',
  },
  phone: { width: 390, height: 'min(800px, 96vh)', border: `1px solid ${colors.track}`, borderRadius: radius.card },
  scenarios: { display: 'grid', gap: spacing.sm, maxHeight: '96vh', overflow: 'auto' },
} satisfies Record<string, CSSProperties>;
