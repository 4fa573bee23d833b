import { useNavigation } from '@react-navigation/native';
import { formatVehicleName } from '@rigwalk/common';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import IconRow from '../../../components/IconRow';
import { COLOR_TOKENS } from '../../../constants/theme';
import { formatCount, formatVehicleDescription } from '../../../utils/textFormats';
import formatMileage from '../formatMileage';
import getVehicleStatusStyle from '../getVehicleStatusStyle';
import LastInspectionRow from '../LastInspectionRow';

function VehicleListItem({ vehicle }) {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}>
      <CardHeader title={formatVehicleName(vehicle)} statusStyle={getVehicleStatusStyle(vehicle)} />
      <View style={styles.details}>
        <IconRow icon="local-shipping" text={formatVehicleDescription(vehicle)} />
        {vehicle.current_mileage > 0 && (
          <IconRow icon="speed" text={formatMileage(vehicle.current_mileage)} />
        )}
        <LastInspectionRow vehicle={vehicle} />
        {vehicle.open_defect_count > 0 && (
          <IconRow
            icon="warning"
            text={formatCount(vehicle.open_defect_count, 'open defect')}
            color={COLOR_TOKENS.danger}
          />
        )}
      </View>
    </Card>
  );
}

export default memo(VehicleListItem);

const styles = StyleSheet.create({
  details: { gap: 2 },
});
