import { useState } from 'react';

import { daySchema } from '@domain/fields';
import type { DatePickerProps } from '@app/services/Services';

/** The browser's own date input, lying unseen over the date as the app draws it. */
export function DateInput({
  label,
  value,
  onChange,
  children,
}: DatePickerProps) {
  // A year is typed a digit at a time, and 0002 is not yet a date to hand on.
  const [unfinished, setUnfinished] = useState<string>();
  return (
    <div className="date">
      <div aria-hidden>{children}</div>
      <input
        type="date"
        aria-label={label}
        min="2000-01-01"
        max="2099-12-31"
        value={unfinished ?? value ?? ''}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onBlur={() => setUnfinished(undefined)}
        onChange={({ target }) => {
          const { data: day } = daySchema.safeParse(target.value);
          setUnfinished(day ? undefined : target.value);
          if (day) onChange(day);
        }}
      />
    </div>
  );
}
