import { type ComponentRef, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { MS_PER_SECOND } from '@/src/domain/units';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { AppText } from '@/src/shared/atoms/AppText';
import { Card } from '@/src/shared/atoms/Card';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { SPACING } from '@/src/shared/theme/tokens';

import { ReadingsTableHeader, ReadingsTableRow } from './ReadingsTableRow';
import type { ReadingRow } from '../services/tripReadings';

/** Leaves the date heading and two readings visible above the one that was jumped to. */
const SCROLL_MARGIN = 108;

interface ReadingsTableProps {
  session: SessionRow;
  rows: readonly ReadingRow[];
  /** The reading to scroll to, if it is among `rows`. */
  targetSeq: number;
}

export function ReadingsTable({ session, rows, targetSeq }: ReadingsTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatZoneName } = useFormatters();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToRow({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(nativeEvent.layout.y - SCROLL_MARGIN, 0);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  const lines: ReactElement[] = [];
  const headingIndices: number[] = [];
  let previousHeading = '';
  for (const reading of rows) {
    const timeMs = reading.timeSec * MS_PER_SECOND;
    // The zone tells apart the hour that repeats when summer time ends.
    const heading = `${formatDate(timeMs)} · ${formatZoneName(timeMs)}`;
    if (heading !== previousHeading) {
      previousHeading = heading;
      headingIndices.push(lines.length);
      lines.push(
        <View key={`heading ${reading.seq}`} style={styles.heading}>
          <AppText role="heading" variant="captionStrong" color="textMuted">
            {heading}
          </AppText>
        </View>,
      );
    }
    lines.push(
      <View key={reading.seq} onLayout={reading.seq === targetSeq ? scrollToRow : undefined}>
        <ReadingsTableRow reading={reading} session={session} />
      </View>,
    );
  }

  return (
    <Card style={styles.card}>
      <ReadingsTableHeader />
      <ScrollView ref={scrollViewRef} tabIndex={0} stickyHeaderIndices={headingIndices}>
        {lines}
        {session.warnings.includes('estimatedTimes') && (
          <AppText variant="caption" color="textMuted" style={styles.footnote}>
            {t('trip.warning.estimatedTimes')}
          </AppText>
        )}
      </ScrollView>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexShrink: 1,
    gap: 0,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    marginBottom: SPACING.md,
    padding: 0,
    overflow: 'hidden',
  },
  heading: { paddingHorizontal: SPACING.lg, paddingVertical: 6, backgroundColor: colors.inset },
  footnote: { padding: SPACING.lg },
}));
