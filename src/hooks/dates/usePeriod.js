import { useState } from 'react';
import { periodOf } from '../../core/calendar/periods.js';
import { useToday } from '../common/useToday.js';

// The props of a PeriodPicker, starting on the present day, week or month.
// The present period is kept as its kind alone, so a screen left open moves on at midnight.
export function usePeriod(firstKind) {
  const today = useToday();
  const [choice, setChoice] = useState({ kind: firstKind });

  function onChange(period) {
    const isPresent = period.kind !== 'range' && period.from <= today && today <= period.to;
    setChoice(isPresent ? { kind: period.kind } : period);
  }

  return { period: choice.from ? choice : periodOf(choice.kind, today), today, onChange };
}
