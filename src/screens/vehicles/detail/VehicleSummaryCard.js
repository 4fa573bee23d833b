import { formatVehicleName } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import IconRow from '../../../components/IconRow';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../../constants/theme';
import { formatVehicleDescription } from '../../../utils/textFormats';
import getVehicleStatusStyle from '../getVehicleStatusStyle';
import LastInspectionRow from '../LastInspectionRow';

export default function VehicleSummaryCard({ vehicle }) {
  return (
    <Card stripeColor={COLOR_TOKENS.brand}>
      <CardHeader
        title={formatVehicleName(vehicle)}
        titleVariant="heading"
        statusStyle={getVehicleStatusStyle(vehicle)}
      />
      <View style={styles.details}>
        <IconRow icon="local-shipping" text={formatVehicleDescription(vehicle)} />
        {vehicle.plate && <IconRow icon="pin" text={`Plate ${vehicle.plate}`} />}
        {vehicle.vin && <IconRow icon="tag" text={`VIN ${vehicle.vin}`} />}
        <LastInspectionRow vehicle={vehicle} />
        {vehicle.open_defect_count === 0 && (
          <IconRow icon="check-circle" text="No open defects" color={COLOR_TOKENS.success} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING_TOKENS.xs },
});
