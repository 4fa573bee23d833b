import { formatInteger } from '@rigwalk/common';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { SERVICE_STATUS_STYLES } from '../../../constants/statusStyles';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../../constants/theme';
import { formatCount } from '../../../utils/textFormats';
import LegendButton from './LegendButton';

const REGULAR_DONUT_SIZE = { radius: 75, innerRadius: 50 };
const COMPACT_DONUT_SIZE = { radius: 47, innerRadius: 34 };
// In a narrower window, the regular size would wrap the longest legend label.
const MIN_REGULAR_WINDOW_WIDTH = 380;

function Donut({ segments, totalCount }) {
  const { width } = useWindowDimensions();
  const donutSize = width < MIN_REGULAR_WINDOW_WIDTH ? COMPACT_DONUT_SIZE : REGULAR_DONUT_SIZE;

  function renderTotal() {
    return (
      <>
        <AppText variant="heading" allowFontScaling={false} isCentered>
          {formatInteger(totalCount)}
        </AppText>
        <AppText variant="detail" allowFontScaling={false} isCentered>
          Total
        </AppText>
      </>
    );
  }

  return (
    <View accessible role="img" aria-label={formatCount(totalCount, 'active vehicle')}>
      <PieChart
        donut
        data={segments.map(({ count, color, onPress }) => ({ value: count, color, onPress }))}
        {...donutSize}
        innerCircleColor={COLOR_TOKENS.card}
        centerLabelComponent={renderTotal}
      />
    </View>
  );
}

/** onSelect receives the pressed service status, or undefined when that is selectedStatus. */
export default function ServiceStatusChart({ countsByStatus, selectedStatus, onSelect }) {
  const segments = Object.entries(SERVICE_STATUS_STYLES).map(([status, statusStyle]) => ({
    ...statusStyle,
    count: countsByStatus[status],
    isSelected: status === selectedStatus,
    onPress: () => onSelect(status === selectedStatus ? undefined : status),
  }));
  const totalCount = segments.reduce((sum, segment) => sum + segment.count, 0);

  if (totalCount === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Donut segments={segments.filter((segment) => segment.count > 0)} totalCount={totalCount} />
      <View style={styles.legend}>
        {segments.map((segment) => (
          <LegendButton key={segment.label} {...segment} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_TOKENS.xs,
    padding: SPACING_TOKENS.sm,
    paddingLeft: SPACING_TOKENS.md,
  },
  legend: { flex: 1 },
});
