import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';

const MONDAY = 1;

// The dialog works in the phone's own zone. At noon, no change of clocks can move the date.
const dateOf = (day) => moment(day).hour(12).toDate();

// Resolves to the chosen day as YYYY-MM-DD, or to null.
export const pickDay = ({ day, lastDay }) =>
  new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dateOf(day),
      maximumDate: dateOf(lastDay),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => resolve(moment(date).format('YYYY-MM-DD')),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
