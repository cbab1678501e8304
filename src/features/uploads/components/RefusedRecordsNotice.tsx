import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Notice } from '@/src/shared/components/Notice';

import type { Refusal } from '../services/recordSyncRefusals';

interface RefusedRecordsNoticeProps {
  /** May exceed the length of `refusals`. */
  recordCount: number;
  refusals: Refusal[];
  onRetry: () => void;
}

export function RefusedRecordsNotice({
  recordCount,
  refusals,
  onRetry,
}: RefusedRecordsNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="alarm"
      title={t('uploads.banner.refused', { count: recordCount })}
      message={t('uploads.refusedMessage')}
      action={{ label: t('uploads.sendAgain'), onPress: onRetry }}
    >
      {refusals.map(({ recordId, kind, shipmentId, message }) => (
        <View key={recordId}>
          <AppText variant="bodyStrong">
            {[t(`uploads.recordKinds.${kind}`), shipmentId].filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="detail">{message}</AppText>
        </View>
      ))}
    </Notice>
  );
}
