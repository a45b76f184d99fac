import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { periodText } from '../../core/calendar/dateText.js';
import { asKind, shiftPeriod } from '../../core/calendar/periods.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, size, space } from '../../styles/theme.js';
import { Icon } from '../common/Icon.js';
import { Column } from '../common/Layout.js';
import { Segments } from '../common/Segments.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { PeriodDialog } from './PeriodDialog.js';
import { Stepper } from './Stepper.js';

// Takes what usePeriod gives. With `kinds`, some of day, week, month, year and range, the kind can be changed
// too. `inRow` puts the two side by side.
export function PeriodPicker({ period, today, onChange, kinds, inRow }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const dates = periodText(t, period);
  const shown = period.kind === 'day' && period.from === today ? t('dates.todayIs', { day: dates }) : dates;

  function changeKind(kind) {
    onChange(asKind(period, kind, today));
    setOpen(kind === 'range');
  }

  return (
    <Column gap="sm" style={inRow && styles.inRow}>
      {kinds ? (
        <Column style={inRow && styles.kinds}>
          <Segments
            label={t('dates.period')}
            options={kinds.map((value) => ({ value, label: t(`dates.kinds.${value}`) }))}
            value={period.kind}
            onChange={changeKind}
          />
        </Column>
      ) : null}
      <Stepper
        unit={period.kind}
        atEnd={period.to >= today}
        onStep={(steps) => onChange(shiftPeriod(period, steps))}
        style={[styles.stepper, inRow && styles.half]}
      >
        <Touchable
          label={`${t('dates.period')}: ${shown}`}
          onPress={() => setOpen(true)}
          style={styles.dates}
        >
          <Icon name="calendar-outline" size={18} tone="primary" />
          <Text center variant="strong" style={styles.words}>
            {shown}
          </Text>
        </Touchable>
      </Stepper>
      {open && (
        <PeriodDialog period={period} today={today} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  kinds: { flex: 1, minWidth: 220 },
  half: { flex: 1, minWidth: 290 },
  stepper: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  dates: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  words: { flexShrink: 1 },
});
