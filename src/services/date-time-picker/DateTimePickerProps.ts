/** A picker is open while it is mounted, and reports through `onConfirm` or `onCancel`. */
export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** The IANA zone in which the picker shows `value`. Defaults to the device's zone. */
  timeZone?: string;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}
