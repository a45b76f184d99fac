import { createDatePicker } from '../../context/dates.js';
import { useService } from '../common/useService.js';
import { useToday } from '../common/useToday.js';

// What a DateField needs from the device.
export const useDateField = () => ({ today: useToday(), pickDay: useService(createDatePicker).pickDay });
