import { useState } from 'react';
import { dayText } from '../../core/calendar/dateText.js';
import { periodOf } from '../../core/calendar/periods.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Button } from '../common/Button.js';
import { Field } from '../common/Field.js';
import { PeriodDialog } from './PeriodDialog.js';

// A day that is no later than today. `today` and `pickDay`, the system's own dialog, come from useDateField.
export function DateField({ label, error, value, onChange, today, pickDay }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const day = dayText(t, value);
  const shown = value === today ? t('dates.todayIs', { day }) : day;
  const openCalendar = () => setOpen(true);
  const openSystemDialog = () =>
    pickDay({ day: value, lastDay: today }).then((picked) => picked && onChange(picked), openCalendar);

  return (
    <Field label={label} error={error}>
      <Button
        kind="outlined"
        tone="neutral"
        icon="calendar-outline"
        label={shown}
        aria-label={`${label}: ${shown}`}
        onPress={pickDay ? openSystemDialog : openCalendar}
      />
      {open && (
        <PeriodDialog
          period={periodOf('day', value)}
          today={today}
          onChange={({ from }) => onChange(from)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
