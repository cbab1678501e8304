import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/shared/atoms/Icon';
import { Spinner } from '@/src/shared/atoms/Spinner';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

export type StepState = 'pending' | 'active' | 'done' | 'failed';

export interface Step {
  title: string;
  detail?: string;
  state: StepState;
}

const STATE_ICONS = {
  pending: { name: 'ellipse-outline', color: 'outline' },
  done: { name: 'checkmark-circle', color: 'success' },
  failed: { name: 'close-circle', color: 'alarm' },
} as const;

interface StepListProps {
  steps: readonly Step[];
  footnote?: string;
}

/** Screen readers hear each step's icon as "<title>: <state>". */
export function StepList({ steps, footnote }: StepListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup footnote={footnote}>
      {steps.map(({ title, detail, state }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={detail}
          titleColor={state === 'pending' ? 'textMuted' : 'ink'}
          leading={
            <View
              accessible
              role="img"
              aria-label={`${title}: ${t(`common.stepStates.${state}`)}`}
              aria-live="polite"
              style={styles.icon}
            >
              {state === 'active' ? <Spinner /> : <Icon size={26} {...STATE_ICONS[state]} />}
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  icon: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center' },
});
