import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { monthText } from '../../core/calendar/dateText.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Row } from '../common/Layout.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';
import { CalendarCell } from './CalendarCell.js';
import { Stepper } from './Stepper.js';

const MONTHS = Array.from({ length: 12 }, (_, at) => at + 1);

const yearOf = (day) => Number(day.slice(0, 4));

// `onPick` gets the first day of a month.
export function MonthCalendar({ selected, today, onPick }) {
  const { t } = useTranslation();
  const [year, setYear] = useState(yearOf(selected.from));
  return (
    <View>
      <Stepper unit="year" atEnd={year >= yearOf(today)} onStep={(steps) => setYear(year + steps)}>
        <Text grow center variant="strong" aria-live="polite">
          {year}
        </Text>
      </Stepper>
      <Row wrap gap="none">
        {MONTHS.map((month) => {
          const yearAndMonth = `${year}-${String(month).padStart(2, '0')}`;
          const firstDay = `${yearAndMonth}-01`;
          return (
            <CalendarCell
              key={month}
              text={t(`dates.months.${month}`)}
              label={monthText(t, firstDay)}
              selected={firstDay === selected.from}
              present={today.startsWith(yearAndMonth)}
              disabled={firstDay > today}
              onPress={() => onPick(firstDay)}
              style={styles.month}
            />
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { width: '33.3%' },
});
