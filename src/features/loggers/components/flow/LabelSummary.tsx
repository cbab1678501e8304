import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelPair } from '@/src/domain/labelPair';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ValueRow } from '@/src/shared/components/ValueRow';

interface LabelSummaryProps {
  labels: LabelPair;
  footnote?: string;
  /** Further `ValueRow`s. */
  children?: ReactNode;
}

export function LabelSummary({ labels, footnote, children }: LabelSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup footnote={footnote}>
      {children}
      <ValueRow label={t('loggers.fields.shipment')} value={labels.shipment.shipmentId} />
      <ValueRow label={t('loggers.fields.logger')} value={labels.logger.mac} />
    </ListGroup>
  );
}
