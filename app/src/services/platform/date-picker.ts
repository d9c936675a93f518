/**
 * Mounted under its field while open: a dialog on Android and an inline calendar on iOS. The calendar never calls
 * `onCancel`, so the field itself must also close it. Dates are `YYYY-MM-DD`.
 */
export type DatePickerProps = {
  value: string;
  isDark: boolean;
  accentColor: string;
  onPick(date: string): void;
  onCancel(): void;
};
