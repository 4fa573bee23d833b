import { useNavigation } from '@react-navigation/native';
import Button from './Button';

/** defect has the fields that DefectResolutionScreen describes. */
export default function ResolveDefectButton({ defect }) {
  const navigation = useNavigation();

  return (
    <Button
      label="Resolve"
      accessibilityLabel={`Resolve ${defect.item_label}`}
      icon="build"
      variant="outline"
      onPress={() => navigation.navigate('DefectResolution', { defect })}
    />
  );
}
