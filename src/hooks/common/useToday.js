import { useEffect, useState } from 'react';
import { businessDay } from '../../core/calendar/businessDay.js';
import { useServices } from './useService.js';

// It polls, because a timer set for midnight is lost when the device sleeps or its clock is changed.
const CHECK_MS = 10_000;

export function useToday() {
  const { clock } = useServices();
  const [today, setToday] = useState(() => businessDay(clock.now()));
  useEffect(() => {
    const timer = setInterval(() => setToday(businessDay(clock.now())), CHECK_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return today;
}
