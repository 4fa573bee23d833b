import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import SectionTitle from '../../../components/SectionTitle';
import useMileageHistory from '../../../hooks/useMileageHistory';
import formatMileage from '../formatMileage';
import MileageChart from '../mileage/MileageChart';
import { selectChartEntries } from '../mileage/mileageChartData';
import MileageEntryListItem from '../mileage/MileageEntryListItem';
import ListPreview from './ListPreview';

export default function MileageSection({ vehicle }) {
  const navigation = useNavigation();
  const query = useMileageHistory(vehicle.id);
  const chartEntries = selectChartEntries(query.data ?? []);

  return (
    <>
      <SectionTitle title="Current mileage" />
      <Card>
        <AppText variant="headline">{formatMileage(vehicle.current_mileage)}</AppText>
        {chartEntries.length > 1 && <MileageChart entries={chartEntries} />}
        <Button
          label="Correct mileage"
          variant="outline"
          onPress={() => navigation.navigate('MileageCorrection', { vehicleId: vehicle.id })}
        />
      </Card>
      <ListPreview
        title="Mileage history"
        query={query}
        emptyText="No readings yet. Each inspection adds one."
        renderItem={(entry) => <MileageEntryListItem key={entry.id} entry={entry} />}
        onOpenList={() => navigation.navigate('MileageHistory', { vehicleId: vehicle.id })}
      />
    </>
  );
}
