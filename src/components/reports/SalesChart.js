import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { weekdayText } from '../../core/calendar/dateText.js';
import { formatRupees, formatRupeesShort } from '../../core/money/format.js';
import { sumOf } from '../../core/money/integers.js';
import { compactAmount } from '../../core/reports/compactAmount.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, size, space, tones, type } from '../../styles/theme.js';
import { Card, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { SectionTitle } from './SectionCard.js';

const HEIGHT = 200;
// The chart keeps this much room on its left for an axis that is hidden here.
const AXIS_ROOM = space.sm;
const CARD_INSET = space.lg + 1;

const THEME = {
  background: colors.surface,
  plotBackground: colors.surface,
  text: colors.text,
  mutedText: tones.neutral.text,
  series: [tones.primary.main],
  // Left unnamed, text in a browser's SVG is a serif.
  typography: { fontFamily: 'sans-serif', axisLabelSize: type.small.fontSize },
};

// `days` are { day, netPaise }, oldest first.
export function SalesChart({ title, days }) {
  const { t } = useTranslation();
  // On a phone the card spans the window, so the chart need not wait a frame to be measured.
  const window = useWindowDimensions();
  const [width, setWidth] = useState(
    window.width < size.wide ? window.width - 2 * CARD_INSET + AXIS_ROOM : 0,
  );
  const spoken = days.map(({ day, netPaise }) => `${weekdayText(t, day)} ${formatRupees(netPaise)}`);
  // The room above the tallest bar is for its figure.
  const topPaise = Math.max(...days.map(({ netPaise }) => netPaise), 100) * 1.1;
  const bottomPaise = Math.min(...days.map(({ netPaise }) => netPaise), 0) * 1.1;
  // The hidden axis is given no figures, or it would take their width from the bars.
  const figureOf = (paise) => (days.some((day) => day.netPaise === paise) ? compactAmount(t, paise) : '');
  return (
    <Card>
      <Row>
        <SectionTitle grow>{title}</SectionTitle>
        <Text variant="price" tone="primary">
          {formatRupeesShort(sumOf(days, 'netPaise'))}
        </Text>
      </Row>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth((held) => nativeEvent.layout.width || held)}
      >
        {width > 0 && (
          <BarChart
            testID="salesChart"
            accessibilityLabel={`${title}: ${spoken.join(', ')}`}
            data={days}
            xKey="day"
            yKey="netPaise"
            yDomain={[bottomPaise, topPaise]}
            width={width}
            height={HEIGHT}
            theme={THEME}
            labelStrategy="show"
            showValuesOnTopOfBars
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            formatXLabel={(day) => weekdayText(t, day)}
            formatYLabel={figureOf}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, marginLeft: -space.lg - AXIS_ROOM, marginRight: -space.lg, overflow: 'hidden' },
});
