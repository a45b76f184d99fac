import { pickDay } from '../platform/datePicker';

export const createDatePicker = () => ({ pickDay });
