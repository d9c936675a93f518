import type { DatePickerProps } from "@cloverleaf/app/services/platform";
import type { ReactElement } from "react";

export const BrowserDatePicker = ({ value, isDark, accentColor, onPick, onCancel }: DatePickerProps): ReactElement => (
  <input
    type="date"
    aria-label="Calendar"
    autoFocus
    required
    // A partly typed year, such as 0020, stays invalid.
    min="1900-01-01"
    max="9999-12-31"
    defaultValue={value}
    onChange={({ target }) => target.validity.valid && onPick(target.value)}
    onKeyDown={({ key }) => key === "Escape" && onCancel()}
    style={{
      height: 48,
      padding: "0 12px",
      border: `2px solid ${accentColor}`,
      background: "none",
      color: accentColor,
      colorScheme: isDark ? "dark" : "light",
      fontSize: 18,
    }}
  />
);
