/** The picker is open for as long as it is mounted. */
export interface TimePickerProps {
  /** The time to start on, as 24-hour `HH:mm`. */
  value: string;
  /** A language tag such as "tr". Android keeps the system's language. */
  locale: string;
  is24Hour: boolean;
  confirmLabel: string;
  cancelLabel: string;
  /** Gives 24-hour `HH:mm`. */
  onPick(time: string): void;
  onCancel(): void;
}
