export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}
