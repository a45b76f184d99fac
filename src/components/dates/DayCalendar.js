import { createContext, use, useState } from 'react';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar/index.js';
import { dayText, monthText } from '../../core/calendar/dateText.js';
import { periodOf, shiftPeriod } from '../../core/calendar/periods.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { Row } from '../common/Layout.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';
import { CalendarCell } from './CalendarCell.js';
import { Stepper } from './Stepper.js';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const THEME = { weekVerticalMargin: 1 };

// The library draws the grid. Its own header and days know one global language and the device's own today.
const Choice = createContext(null);
const NoHeader = () => null;

function Day({ date: { dateString: day, day: number } }) {
  const { t } = useTranslation();
  const { selected, today, onPick } = use(Choice);
  return (
    <CalendarCell
      text={number}
      label={dayText(t, day)}
      selected={selected.from <= day && day <= selected.to}
      present={day === today}
      disabled={day > today}
      onPress={() => onPick(day)}
    />
  );
}

// `selected` is a period, and `onPick` gets a day that is no later than today.
export function DayCalendar({ selected, today, onPick }) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => periodOf('month', selected.to < today ? selected.to : today));
  return (
    <View style={styles.calendar}>
      <Stepper unit="month" atEnd={month.to >= today} onStep={(steps) => setMonth(shiftPeriod(month, steps))}>
        <Text grow center variant="strong" aria-live="polite">
          {monthText(t, month.from)}
        </Text>
      </Stepper>
      <Row aria-hidden gap="none">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} grow center variant="small" tone="muted">
            {t(`dates.weekdays.${weekday}`)}
          </Text>
        ))}
      </Row>
      <Choice value={{ selected, today, onPick }}>
        <Calendar
          key={month.from}
          current={month.from}
          firstDay={WEEKDAYS[0]}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={THEME}
          style={styles.grid}
        />
      </Choice>
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes the dialog's padding too, so that seven days of 48 points fit a small phone.
  calendar: { marginHorizontal: -space.lg },
  // Six weeks high, so that the arrows stay under the finger from month to month.
  grid: { minHeight: 300, paddingLeft: 0, paddingRight: 0 },
});
