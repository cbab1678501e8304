/** One choice of a `SegmentedControl`, an `OptionGrid` or a `ChoiceSheet`. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, where the control has room for one. */
  description?: string;
}

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export interface RadioGroupProps<Value> extends SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
}
