import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isInformationalWarning } from '@/src/domain/warnings';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { AppText } from '@/src/shared/atoms/AppText';
import { Card } from '@/src/shared/atoms/Card';
import { Icon } from '@/src/shared/atoms/Icon';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING } from '@/src/shared/theme/tokens';
import { describeLimitStatus, describeWarning } from '@/src/utils/describeTrip';

import { LIMIT_STATUS_STYLES } from './limitStatusStyles';
import { Notice } from './Notice';

type LimitStatusFields = Pick<
  SessionRow,
  | 'limitStatus'
  | 'limits'
  | 'warnings'
  | 'excursionTotals'
  | 'receivedCount'
  | 'expectedCount'
  | 'loggerClockSec'
  | 'phoneClockSec'
>;

/** The limit status, which is never shown without its warnings. */
export function LimitStatusSummary({
  session,
}: {
  session: LimitStatusFields;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { limitStatus, warnings } = session;

  if (limitStatus === null) {
    return null;
  }
  const { tone, noticeIcon } = LIMIT_STATUS_STYLES[limitStatus];
  const { title, sentence } = describeLimitStatus(t, formatters, { ...session, limitStatus });
  // A leading gap has its own notice, because it asks the operator to act.
  const listedWarnings = warnings.filter((code) => code !== 'leadingGap');

  return (
    <>
      <Notice tone={tone} icon={noticeIcon} title={title} message={sentence} />
      {warnings.includes('leadingGap') && (
        <Notice
          tone="warning"
          icon="cube-outline"
          title={t('sessions.checkShipment')}
          message={describeWarning(t, formatters, 'leadingGap', session)}
        />
      )}
      {listedWarnings.length > 0 && (
        <Card>
          {listedWarnings.map((code) => (
            <View key={code} style={styles.warning}>
              {isInformationalWarning(code) ? (
                <Icon name="information-circle-outline" color="textMuted" />
              ) : (
                <Icon name="warning-outline" color="warning" label={t('sessions.warning')} />
              )}
              <AppText variant="detail">{describeWarning(t, formatters, code, session)}</AppText>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ warning: { flexDirection: 'row', gap: SPACING.md } });
