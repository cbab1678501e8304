import { type ReactElement, useReducer, useState } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { getIsoTime } from '@/src/services/platform/clock';
import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { FilterChip } from '@/src/shared/atoms/FilterChip';
import { Icon } from '@/src/shared/atoms/Icon';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/shared/theme/tokens';

import { LoggerControls } from './LoggerControls';
import type { Simulation } from './simulation';

export interface DevPanelProps {
  simulation: Simulation;
  /** Further buttons, which only one kind of dev entry offers. */
  actions: { label: string; onPress: () => void }[];
}

/** A tab at the screen's edge that opens the controls of the simulated surroundings. */
export function DevPanel({ simulation, actions }: DevPanelProps): ReactElement {
  const styles = useStyles();
  const { bluetooth, clock, gatt, network } = simulation;
  const [isOpen, setIsOpen] = useState(false);
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  const isConnected = useStore(network.store);
  const bluetoothStatus = useStore(bluetooth.store);

  function applyChange(change: () => void): void {
    change();
    renderAgain();
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open simulator"
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="flask" size={14} color="onInk" />
      </Pressable>
    );
  }

  return (
    <Modal onRequestClose={() => setIsOpen(false)}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <AppText variant="title">Simulator</AppText>
        <AppText variant="detail" color="textMuted">
          Register a logger, simulate its trip here, then extract it. Simulated time:{' '}
          {getIsoTime(clock)}
        </AppText>
        <View style={styles.row}>
          <FilterChip
            label="Network"
            isSelected={isConnected}
            onPress={() => network.setConnected(!isConnected)}
          />
          <FilterChip
            label="Bluetooth"
            isSelected={bluetoothStatus !== 'poweredOff'}
            onPress={() =>
              bluetooth.setStatus(bluetoothStatus === 'poweredOff' ? 'ready' : 'poweredOff')
            }
          />
          <FilterChip
            label="Bluetooth permission"
            isSelected={bluetoothStatus !== 'permissionBlocked'}
            onPress={() =>
              bluetooth.setStatus(
                bluetoothStatus === 'permissionBlocked' ? 'ready' : 'permissionBlocked',
              )
            }
          />
        </View>
        {gatt.loggers.map((logger) => (
          <LoggerControls
            key={logger.options.mac}
            simulation={simulation}
            logger={logger}
            applyChange={applyChange}
          />
        ))}
        {actions.map((action) => (
          <Button key={action.label} variant="surface" size="regular" {...action} />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <Button label="Back to the app" onPress={() => setIsOpen(false)} />
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  tab: {
    position: 'absolute',
    right: 0,
    top: '50%',
    paddingVertical: SPACING.xl,
    paddingHorizontal: 1,
    borderTopLeftRadius: RADIUS.control,
    borderBottomLeftRadius: RADIUS.control,
    backgroundColor: colors.temperature,
  },
  panel: { backgroundColor: colors.canvas },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 2 * SPACING.xl },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  footer: { padding: SPACING.lg, paddingBottom: SPACING.xxl, backgroundColor: colors.surface },
}));
