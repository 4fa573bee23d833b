import {
  formatInteger,
  formatVehicleName,
  FUEL_LEVEL_LABELS,
  INSPECTION_TYPE_LABELS,
  ODOMETER_LABELS,
} from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import IconRow from '../../components/IconRow';
import { INSPECTION_STATUS_STYLES } from '../../constants/statusStyles';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import { formatDateTime } from '../../utils/dateFormats';
import { formatCount } from '../../utils/textFormats';

export default function InspectionSummaryCard({ inspection }) {
  const acknowledgedCount = inspection.acknowledged_defects.length;

  return (
    <Card stripeColor={COLOR_TOKENS.brand}>
      <CardHeader
        title={`${formatVehicleName(inspection)} · ${INSPECTION_TYPE_LABELS[inspection.type]}`}
        titleVariant="heading"
        statusStyle={INSPECTION_STATUS_STYLES[inspection.status]}
      />
      <View style={styles.details}>
        <IconRow icon="person" text={inspection.driver_name} />
        <IconRow icon="schedule" text={formatDateTime(inspection.submitted_at)} />
        <IconRow
          icon="speed"
          text={`${ODOMETER_LABELS[inspection.type]} ${formatInteger(inspection.odometer)}`}
        />
        <IconRow
          icon="local-gas-station"
          text={`Fuel ${FUEL_LEVEL_LABELS[inspection.fuel_level]}`}
        />
        {inspection.vin && <IconRow icon="tag" text={`VIN ${inspection.vin}`} />}
        {acknowledgedCount > 0 && (
          <IconRow
            icon="draw"
            text={`${formatCount(acknowledgedCount, 'previous defect')} signed off`}
          />
        )}
        {inspection.defect_count === 0 && (
          <IconRow icon="check-circle" text="No defects" color={COLOR_TOKENS.success} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING_TOKENS.xs },
});
