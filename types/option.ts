/** One choice of a select, a chip group or a segmented control. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}
