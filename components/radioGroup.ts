/** The props of a control that chooses one of a few values. */
export interface RadioGroupProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}
