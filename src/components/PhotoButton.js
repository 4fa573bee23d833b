import { useNavigation } from '@react-navigation/native';
import Photo from './Photo';
import Touchable from './Touchable';

/** A Photo of the item itemLabel that opens full screen. */
export default function PhotoButton({ fileName, photoKey, itemLabel, ...photoProps }) {
  const navigation = useNavigation();
  const openViewer = () => navigation.navigate('PhotoViewer', { fileName, photoKey, itemLabel });

  return (
    <Touchable aria-label={`Open photo of ${itemLabel}`} onPress={openViewer}>
      <Photo
        fileName={fileName}
        photoKey={photoKey}
        accessibilityLabel={`Photo of ${itemLabel}`}
        {...photoProps}
      />
    </Touchable>
  );
}
