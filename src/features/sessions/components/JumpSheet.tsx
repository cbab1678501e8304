import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Excursion } from '@/src/domain/tripSummary';
import { Button } from '@/src/shared/atoms/Button';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { TextField } from '@/src/shared/atoms/TextField';
import { ExcursionRow } from '@/src/shared/components/ExcursionRow';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { Sheet } from '@/src/shared/components/Sheet';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING } from '@/src/shared/theme/tokens';

interface JumpSheetProps {
  pageCount: number;
  excursions: readonly Excursion[];
  onSelectPage: (pageIndex: number) => void;
  onSelectReading: (seq: number) => void;
  onClose: () => void;
}

export function JumpSheet({
  pageCount,
  excursions,
  onSelectPage,
  onSelectReading,
  onClose,
}: JumpSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [pageText, setPageText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const rangeText = t('sessions.jump.pageRange', { total: formatNumber(pageCount) });

  function changePageText(text: string): void {
    setPageText(text);
    setIsInvalid(false);
  }

  function submitPage(): void {
    const pageNumber = Number(pageText);
    if (Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount) {
      onSelectPage(pageNumber - 1);
    } else {
      setIsInvalid(true);
    }
  }

  return (
    <Sheet isVisible title={t('sessions.jump.title')} onClose={onClose}>
      <TextField
        label={t('sessions.jump.pageLabel')}
        value={pageText}
        onChangeText={changePageText}
        onSubmitEditing={submitPage}
        inputMode="numeric"
        enterKeyHint="go"
        hint={rangeText}
        error={isInvalid ? rangeText : null}
        trailing={
          <IconButton
            variant="primary"
            icon="arrow-forward"
            label={t('sessions.jump.goToPage')}
            onPress={submitPage}
          />
        }
      />
      <View style={styles.shortcuts}>
        <Button
          variant="secondary"
          size="regular"
          label={t('sessions.jump.firstPage')}
          onPress={() => onSelectPage(0)}
          style={styles.shortcut}
        />
        <Button
          variant="secondary"
          size="regular"
          label={t('sessions.jump.lastPage')}
          onPress={() => onSelectPage(pageCount - 1)}
          style={styles.shortcut}
        />
      </View>
      {excursions.length > 0 && (
        <ListGroup title={t('sessions.excursions.title')}>
          {excursions.map((excursion) => (
            <ExcursionRow
              key={`${excursion.quantity} ${excursion.startSeq}`}
              excursion={excursion}
              onPress={() => onSelectReading(excursion.startSeq)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  shortcut: { flexGrow: 1 },
});
