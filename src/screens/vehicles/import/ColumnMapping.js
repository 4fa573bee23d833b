import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { COLOR_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../../../constants/theme';

const FIELD_LABELS = {
  unit_number: 'Unit number',
  vehicle_type: 'Vehicle type',
  make: 'Make',
  model: 'Model',
  year: 'Year',
  vin: 'VIN',
  plate: 'Plate',
  current_mileage: 'Mileage',
  mileage_unit: 'Mileage unit',
};

function ColumnRow({ header, field }) {
  return (
    <View accessible aria-label={`${header} becomes ${FIELD_LABELS[field]}`} style={styles.row}>
      <AppText variant="detail" style={styles.cell}>
        {header}
      </AppText>
      <Icon name="arrow-forward" size={SIZE_TOKENS.smallIcon} />
      <AppText variant="detailStrong" style={styles.cell}>
        {FIELD_LABELS[field]}
      </AppText>
    </View>
  );
}

/** columns is `[{ header, field }]`, where field is null for an ignored column. */
export default function ColumnMapping({ columns }) {
  const mappedColumns = columns.filter((column) => column.field);
  const ignoredHeaders = columns.filter((column) => !column.field).map((column) => column.header);
  const hasTypeColumn = columns.some((column) => column.field === 'vehicle_type');

  return (
    <Card>
      {mappedColumns.map((column) => (
        <ColumnRow key={column.field} {...column} />
      ))}
      {ignoredHeaders.length > 0 && (
        <AppText
          variant="detail"
          numberOfLines={6}
          style={styles.note}
        >{`Ignored: ${ignoredHeaders.join(', ')}`}</AppText>
      )}
      {!hasTypeColumn && (
        <AppText variant="detail" style={styles.note}>
          There is no Type column, so each vehicle gets the type Other. The type decides which
          template a driver starts with.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING_TOKENS.md },
  cell: { flex: 1 },
  note: { paddingTop: SPACING_TOKENS.sm, borderTopWidth: 1, borderTopColor: COLOR_TOKENS.divider },
});
