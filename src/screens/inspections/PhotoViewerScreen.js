import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Zoom from 'react-native-zoom-reanimated';
import Photo from '../../components/Photo';
import Screen from '../../components/Screen';
import { COLOR_TOKENS } from '../../constants/theme';

// Zoom limits panning to the bounds of its child, so the child has the photo's own shape.
function fitInViewport(aspectRatio, viewport) {
  return { aspectRatio, width: Math.min(viewport.width, viewport.height * aspectRatio) };
}

export default function PhotoViewerScreen({ route }) {
  const { fileName, photoKey, itemLabel } = route.params;
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(null);
  const isLoaded = aspectRatio !== null;

  return (
    <Screen title={itemLabel}>
      <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.viewport}>
        <Zoom style={styles.zoom}>
          <Photo
            fileName={fileName}
            photoKey={photoKey}
            accessibilityLabel={`Photo of ${itemLabel}`}
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={[
              styles.photo,
              fitInViewport(aspectRatio ?? 1, viewport),
              isLoaded && styles.loadedPhoto,
            ]}
          />
        </Zoom>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, backgroundColor: COLOR_TOKENS.backdrop },
  zoom: { alignItems: 'stretch' },
  photo: { borderRadius: 0 },
  loadedPhoto: { backgroundColor: COLOR_TOKENS.backdrop },
});
