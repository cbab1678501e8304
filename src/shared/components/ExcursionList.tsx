import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countExcursions } from '@/src/domain/excursions';
import type { Excursion, ExcursionTotals } from '@/src/domain/tripSummary';
import { Button } from '@/src/shared/atoms/Button';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { ExcursionRow } from './ExcursionRow';
import { ListGroup } from './ListGroup';

const COLLAPSED_ROW_COUNT = 3;

interface ExcursionListProps {
  /** The longest first. */
  longestExcursions: readonly Excursion[];
  excursionTotals: ExcursionTotals | null;
  onSelect?: (excursion: Excursion) => void;
}

export function ExcursionList({
  longestExcursions,
  excursionTotals,
  onSelect,
}: ExcursionListProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);

  if (excursionTotals === null || longestExcursions.length === 0) {
    return null;
  }
  const totalCount = countExcursions(excursionTotals);
  const excursions = isExpanded
    ? longestExcursions
    : longestExcursions.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = longestExcursions.length - excursions.length;
  const footnote = t('sessions.excursions.longestOnly', {
    listed: formatNumber(excursions.length),
    total: formatNumber(totalCount),
  });

  return (
    <ListGroup
      title={t('sessions.excursions.title')}
      detail={formatNumber(totalCount)}
      footnote={excursions.length < totalCount ? footnote : undefined}
    >
      {excursions.map((excursion) => (
        <ExcursionRow
          key={`${excursion.quantity} ${excursion.startSeq}`}
          excursion={excursion}
          onPress={onSelect && (() => onSelect(excursion))}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t('sessions.excursions.showMore', { number: formatNumber(hiddenCount) })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
