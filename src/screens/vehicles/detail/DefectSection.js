import { useNavigation } from '@react-navigation/native';
import DefectListItem from '../../../components/DefectListItem';
import useDefectList from '../../../hooks/useDefectList';
import createFilterOption from './createFilterOption';
import ListPreview, { PREVIEW_ITEM_COUNT } from './ListPreview';

export default function DefectSection({ title, vehicle, status }) {
  const navigation = useNavigation();
  const query = useDefectList({ vehicle: vehicle.id, status, limit: PREVIEW_ITEM_COUNT });

  return (
    <ListPreview
      title={title}
      query={query}
      emptyText="None right now."
      renderItem={(defect) => <DefectListItem key={defect.id} defect={defect} />}
      onOpenList={() =>
        navigation.navigate('DefectList', { vehicle: createFilterOption(vehicle), status })
      }
    />
  );
}
