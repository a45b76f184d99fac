import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { periodCode, readPeriodCode } from '../../core/calendar/periods.js';
import { useToday } from '../common/useToday.js';

// The props of a PeriodPicker, starting on the present day, week or month.
// The choice is kept in the route, and so in a browser's address, where it outlasts a reload.
export function usePeriod(firstKind) {
  const today = useToday();
  const navigation = useNavigation();
  const code = useRoute().params?.period;
  const period = useMemo(
    () => readPeriodCode(code, today) ?? readPeriodCode(firstKind, today),
    [code, firstKind, today],
  );
  return { period, today, onChange: (chosen) => navigation.setParams({ period: periodCode(chosen, today) }) };
}
