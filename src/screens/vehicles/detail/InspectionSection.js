import { useNavigation } from '@react-navigation/native';
import InspectionListItem from '../../../components/InspectionListItem';
import useInspectionList from '../../../hooks/useInspectionList';
import createFilterOption from './createFilterOption';
import ListPreview, { PREVIEW_ITEM_COUNT } from './ListPreview';

export default function InspectionSection({ vehicle }) {
  const navigation = useNavigation();
  const query = useInspectionList({ vehicle: vehicle.id, limit: PREVIEW_ITEM_COUNT });

  return (
    <ListPreview
      title="Recent inspections"
      query={query}
      emptyText="This vehicle has no inspections yet."
      renderItem={(inspection) => (
        <InspectionListItem key={inspection.id} inspection={inspection} />
      )}
      onOpenList={() =>
        navigation.navigate('InspectionList', { vehicle: createFilterOption(vehicle) })
      }
    />
  );
}
