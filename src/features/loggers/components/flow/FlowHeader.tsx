import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/shared/atoms/IconButton';
import { StackHeader } from '@/src/shared/components/StackHeader';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/shared/theme/tokens';

import type { FlowExit } from '../../hooks/useFlowExit';

const STEP_COUNTS = { register: 4, receive: 3 };

interface FlowHeaderProps {
  flowName: keyof typeof STEP_COUNTS;
  stepIndex: number;
  exit: FlowExit;
}

/** The title and the step indicator. */
export function FlowHeader({ flowName, stepIndex, exit }: FlowHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepCount = STEP_COUNTS[flowName];

  return (
    <>
      <StackHeader
        title={t(`loggers.${flowName}.title`)}
        subtitle={t('loggers.stepCount', { number: stepIndex + 1, total: stepCount })}
        onBack={exit.handleBack}
        action={<IconButton icon="close" label={t('common.close')} onPress={exit.requestExit} />}
      />
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  segments: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.ink },
}));
