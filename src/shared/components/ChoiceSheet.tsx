import type { ReactElement } from 'react';

import type { SingleChoiceProps } from './option';
import { RadioList } from './RadioList';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> extends SingleChoiceProps<Value> {
  isVisible: boolean;
  title: string;
  /** Also called after `onChange`. */
  onClose: () => void;
}

export function ChoiceSheet<Value extends string | number>({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <RadioList label={title} options={options} value={value} onChange={selectValue} />
    </Sheet>
  );
}
