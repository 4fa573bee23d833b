import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';

export default function StartInspectionButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Start inspection"
      icon="fact-check"
      onPress={() => navigation.navigate('StartInspection')}
    />
  );
}
