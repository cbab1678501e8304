import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FakeLogger } from '@/dev/simulator/FakeLogger';
import { applyFaultPreset } from '@/dev/simulator/faultPresets';
import { NOMINAL_RECORD_CAPACITY } from '@/src/domain/intervals';
import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { Card } from '@/src/shared/atoms/Card';
import { FilterChip } from '@/src/shared/atoms/FilterChip';
import { SPACING } from '@/src/shared/theme/tokens';

import { simulateTrip, type Simulation } from './simulation';

const SHORT_TRIP_READING_COUNT = 2016;

interface LoggerControlsProps {
  simulation: Simulation;
  logger: FakeLogger;
  /** Runs `change` and renders the panel again. */
  applyChange: (change: () => void) => void;
}

function listFaultToggles(logger: FakeLogger): [string, boolean, () => void][] {
  const { faults } = logger;
  return [
    ['Out of range', faults.isOutOfRange, () => (faults.isOutOfRange = true)],
    [
      'Drop link halfway',
      faults.disconnectAtFraction !== null,
      () => applyFaultPreset(logger, 'disconnect'),
    ],
    [
      'Lose packets',
      faults.dropEveryNthPacket !== null,
      () => applyFaultPreset(logger, 'dropped-packets'),
    ],
    [
      'Stop answering halfway',
      faults.isSilent || faults.silentAtFraction !== null,
      () => applyFaultPreset(logger, 'response-timeout'),
    ],
    [
      'Refuse erase',
      faults.rejectedCommands.length > 0,
      () => faults.rejectedCommands.push('erase'),
    ],
  ];
}

export function LoggerControls({
  simulation,
  logger,
  applyChange,
}: LoggerControlsProps): ReactElement {
  const { options, memory } = logger;
  if (options.kind !== 'logger') {
    return (
      <Card>
        <AppText variant="heading">{options.mac}</AppText>
        <AppText variant="detail" color="textMuted">
          A beacon that is not a logger
        </AppText>
      </Card>
    );
  }

  return (
    <Card role="group" aria-label={options.mac}>
      <AppText variant="heading">{options.mac}</AppText>
      <AppText variant="detail" color="textMuted">
        {memory.records.length.toLocaleString('en')} readings · every {memory.intervalSec} s ·
        battery {options.batteryPercent} %
      </AppText>
      <Button
        size="regular"
        label="Simulate trip: 56,000 readings"
        onPress={() => applyChange(() => simulateTrip(simulation, logger, NOMINAL_RECORD_CAPACITY))}
      />
      <Button
        size="regular"
        variant="secondary"
        label="Simulate short trip with an excursion"
        onPress={() =>
          applyChange(() =>
            simulateTrip(simulation, logger, SHORT_TRIP_READING_COUNT, { hasExcursion: true }),
          )
        }
      />
      <View style={styles.faults}>
        {listFaultToggles(logger).map(([label, isActive, activate]) => (
          <FilterChip
            key={label}
            label={label}
            isSelected={isActive}
            onPress={() =>
              applyChange(() => {
                logger.clearFaults();
                if (!isActive) {
                  activate();
                }
              })
            }
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  faults: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
