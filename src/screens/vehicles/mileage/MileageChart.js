import { formatInteger } from '@rigwalk/common';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { COLOR_TOKENS, SPACING_TOKENS, TYPOGRAPHY_TOKENS } from '../../../constants/theme';
import { formatCount } from '../../../utils/textFormats';
import { calculateAxis, describeChartEntries, isCorrection } from './mileageChartData';

const PLOT_HEIGHT = 120;
const PLOT_PADDING = SPACING_TOKENS.sm;
const AXIS_LABEL_WIDTH = 64;
// The left and right padding of the screen and of the card.
const TOTAL_HORIZONTAL_PADDING = 4 * SPACING_TOKENS.lg;

const READING_MARKER = { dataPointColor: COLOR_TOKENS.charcoal, dataPointRadius: 3 };
const CORRECTION_MARKER = { dataPointColor: COLOR_TOKENS.brand, dataPointRadius: 6 };

function createPoint(entry) {
  return { value: entry.mileage, ...(isCorrection(entry) ? CORRECTION_MARKER : READING_MARKER) };
}

function LegendItem({ marker, text }) {
  return (
    <View style={styles.legendItem}>
      <Icon name="circle" size={2 * marker.dataPointRadius + 2} color={marker.dataPointColor} />
      <AppText variant="detail">{text}</AppText>
    </View>
  );
}

/** entries has at least two mileage history entries, oldest first. */
export default function MileageChart({ entries }) {
  const plotWidth = useWindowDimensions().width - TOTAL_HORIZONTAL_PADDING - AXIS_LABEL_WIDTH;
  const axis = calculateAxis(entries.map((entry) => entry.mileage));
  const correctionCount = entries.filter(isCorrection).length;

  return (
    <>
      <View aria-hidden>
        <LineChart
          data={entries.map(createPoint)}
          width={plotWidth}
          height={PLOT_HEIGHT}
          initialSpacing={PLOT_PADDING}
          spacing={(plotWidth - 2 * PLOT_PADDING) / (entries.length - 1)}
          endSpacing={0}
          disableScroll
          color={COLOR_TOKENS.charcoal}
          yAxisOffset={axis.minValue}
          stepValue={axis.stepValue}
          noOfSections={axis.stepCount}
          formatYLabel={(label) => formatInteger(Number(label))}
          yAxisLabelWidth={AXIS_LABEL_WIDTH}
          yAxisTextStyle={styles.axisLabel}
          yAxisThickness={0}
          xAxisColor={COLOR_TOKENS.divider}
          xAxisLabelsHeight={0}
          rulesColor={COLOR_TOKENS.divider}
          rulesType="solid"
          allowFontScaling={false}
        />
      </View>
      <View style={styles.legend}>
        <LegendItem
          marker={READING_MARKER}
          text={formatCount(entries.length - correctionCount, 'reading')}
        />
        {correctionCount > 0 && (
          <LegendItem
            marker={CORRECTION_MARKER}
            text={formatCount(correctionCount, 'correction')}
          />
        )}
      </View>
      <AppText variant="detail">{describeChartEntries(entries)}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  axisLabel: { fontSize: TYPOGRAPHY_TOKENS.caption.fontSize, color: COLOR_TOKENS.textSecondary },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING_TOKENS.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING_TOKENS.xs },
});
