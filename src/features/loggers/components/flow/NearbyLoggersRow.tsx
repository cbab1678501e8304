import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconTile } from '@/src/shared/atoms/IconTile';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ListRow } from '@/src/shared/components/ListRow';
import { Sheet } from '@/src/shared/components/Sheet';

import { BluetoothGate } from './BluetoothGate';
import { NearbyLoggerList } from './NearbyLoggerList';

/** Opens a sheet of nearby loggers, for a label that cannot be read. */
export function NearbyLoggersRow({
  onSelect,
}: {
  onSelect: (labelText: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectLogger(labelText: string): void {
    setIsOpen(false);
    onSelect(labelText);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="bluetooth" />}
          title={t('loggers.nearby.open')}
          subtitle={t('loggers.nearby.openDetail')}
          onPress={openSheet}
        />
      </ListGroup>
      <Sheet isVisible={isOpen} title={t('loggers.nearby.title')} onClose={() => setIsOpen(false)}>
        <BluetoothGate>
          <NearbyLoggerList onSelect={selectLogger} />
        </BluetoothGate>
      </Sheet>
    </>
  );
}
