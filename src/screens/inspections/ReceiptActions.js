import { useNavigation } from '@react-navigation/native';
import { VEHICLE_TYPE } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { SPACING_TOKENS } from '../../constants/theme';

export default function ReceiptActions({ inspection }) {
  const navigation = useNavigation();

  function inspectTrailer() {
    navigation.replace('StartInspection', { vehicleType: VEHICLE_TYPE.TRAILER });
  }

  // ButtonRow's minimum button width would wrap these two buttons at 320 dp.
  return (
    <View style={styles.row}>
      {inspection.vehicle_type === VEHICLE_TYPE.TRACTOR && (
        <Button
          label="Inspect trailer next"
          variant="outline"
          onPress={inspectTrailer}
          style={styles.button}
        />
      )}
      <Button label="Done" onPress={navigation.popToTop} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_TOKENS.sm },
  button: { flexGrow: 1 },
});
