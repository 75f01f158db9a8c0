/** The contract of the date and time picker. It is open for as long as it is mounted. */
export interface DateTimePickerProps {
  /** `birthDate` is a date picker that reaches distant years quickly. */
  mode: 'date' | 'birthDate' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
