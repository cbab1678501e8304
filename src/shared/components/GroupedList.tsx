import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FAB_SIZE } from '@/src/shared/atoms/Fab';
import { RowDivider } from '@/src/shared/atoms/RowDivider';
import { SectionLabel } from '@/src/shared/atoms/SectionLabel';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/shared/theme/tokens';

interface GroupedListProps<Row> {
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** Consecutive rows with the same title form one section. */
  getSectionTitle?: (row: Row) => string;
  /** Receives the first row of a section, and returns the text at the right of its title. */
  getSectionDetail?: (row: Row) => string;
  /** `grouped` joins a section's rows in one card. With `cards`, each row draws its own `Card`. */
  layout?: 'grouped' | 'cards';
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState?: ReactElement | null;
  /** Lets the last row scroll clear of the floating button. */
  hasFab?: boolean;
  onEndReached?: () => void;
  isRefreshing?: boolean;
  onRefresh?: () => void;
}

/** A virtualised list. It is the only scrolling child of a `Screen` with `isScrollable={false}`. */
export function GroupedList<Row>({
  rows,
  getRowKey,
  renderRow,
  getSectionTitle,
  getSectionDetail,
  layout = 'grouped',
  header,
  footer,
  emptyState,
  hasFab = false,
  onEndReached,
  isRefreshing = false,
  onRefresh,
}: GroupedListProps<Row>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + SPACING.lg + (hasFab ? FAB_SIZE + SPACING.lg : 0);

  function renderItem({ item: row, index }: ListRenderItemInfo<Row>): ReactElement {
    const title = getSectionTitle?.(row);
    const isInSection = (other: Row | undefined): boolean =>
      other !== undefined && getSectionTitle?.(other) === title;
    const isFirst = !isInSection(rows[index - 1]);
    const isLast = !isInSection(rows[index + 1]);

    return (
      <View>
        {isFirst && title !== undefined && (
          <View style={styles.sectionLabel}>
            <SectionLabel title={title} detail={getSectionDetail?.(row)} />
          </View>
        )}
        {layout === 'cards' ? (
          <View style={styles.card}>{renderRow(row)}</View>
        ) : (
          <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
            {!isFirst && <RowDivider />}
            {renderRow(row)}
          </View>
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderItem}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListFooterComponent={footer ?? undefined}
      ListEmptyComponent={emptyState ?? undefined}
      onEndReached={onEndReached}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  sectionLabel: { paddingBottom: SPACING.sm },
  card: { paddingBottom: SPACING.md },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
