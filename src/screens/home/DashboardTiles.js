import { useNavigation } from '@react-navigation/native';
import { DEFECT_STATUS, INSPECTION_STATUS } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import IconRow from '../../components/IconRow';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import useCurrentDate from '../../hooks/useCurrentDate';
import { getDateRangePresets } from '../../utils/dateRanges';
import MetricTile from './MetricTile';

/** dashboard is the result of useDashboard. */
export default function DashboardTiles({ dashboard }) {
  const { navigate } = useNavigation();
  const presets = getDateRangePresets(useCurrentDate());
  const counts = dashboard.data;

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <MetricTile
          label="Unreviewed"
          count={counts?.unreviewed_count}
          onPress={() => navigate('InspectionList', { status: INSPECTION_STATUS.SUBMITTED })}
        />
        <MetricTile
          label="Submitted today"
          count={counts?.submitted_today_count}
          color={COLOR_TOKENS.charcoal}
          onPress={() => navigate('InspectionList', { dateRange: presets.today.range })}
        />
      </View>
      <View style={styles.row}>
        <MetricTile
          label="Open defects"
          count={counts?.open_defect_count}
          onPress={() => navigate('DefectList', { status: DEFECT_STATUS.OPEN })}
        />
        <MetricTile
          label="Not inspected today"
          count={counts?.uninspected_vehicle_count}
          onPress={() => navigate('VehicleList', { inspectedToday: false })}
        />
      </View>
      {dashboard.isError && (
        <IconRow
          icon="sync-problem"
          text="Couldn't update these counts. Pull down to try again."
          color={COLOR_TOKENS.warning}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING_TOKENS.sm },
  row: { flexDirection: 'row', gap: SPACING_TOKENS.sm },
});
