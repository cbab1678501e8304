import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Card } from '@/src/shared/atoms/Card';
import { RowDivider } from '@/src/shared/atoms/RowDivider';
import { SectionLabel } from '@/src/shared/atoms/SectionLabel';
import { SPACING } from '@/src/shared/theme/tokens';

interface ListGroupProps {
  title?: string;
  /** Shown at the right of `title`. */
  detail?: string;
  footnote?: string;
  /** Rows, which bring their own padding. */
  children: ReactNode;
}

/** A card of a few rows. A list of unbounded length is a `GroupedList`. */
export function ListGroup({ title, detail, footnote, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel title={title} detail={detail} />}
      <Card style={styles.card}>
        {Children.map(rows, (row, index) => (
          <View>
            {index > 0 && <RowDivider />}
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="detail" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  footnote: { paddingHorizontal: SPACING.xs },
});
