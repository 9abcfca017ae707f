/** An inline control that picks a date and time in Hong Kong time. */
export interface DateTimePickerProps {
  valueMs: number;
  onChange: (valueMs: number) => void;
}
