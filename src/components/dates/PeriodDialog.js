import { useState } from 'react';
import { periodOf, rangeOf } from '../../core/calendar/periods.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Dialog } from '../common/Dialog.js';
import { DayCalendar } from './DayCalendar.js';
import { MonthCalendar } from './MonthCalendar.js';

// Chooses another period of the same kind. A range takes two taps, and the others one.
export function PeriodDialog({ period, today, onChange, onClose }) {
  const { t } = useTranslation();
  const [firstDay, setFirstDay] = useState(null);
  const Calendar = ['month', 'quarter', 'year'].includes(period.kind) ? MonthCalendar : DayCalendar;

  function pick(day) {
    if (period.kind === 'range' && !firstDay) return setFirstDay(day);
    onChange(firstDay ? rangeOf(firstDay, day) : periodOf(period.kind, day));
    onClose();
  }

  return (
    <Dialog title={t(firstDay ? 'dates.chooseLastDay' : `dates.choose.${period.kind}`)} onClose={onClose}>
      <Calendar selected={firstDay ? periodOf('day', firstDay) : period} today={today} onPick={pick} />
    </Dialog>
  );
}
