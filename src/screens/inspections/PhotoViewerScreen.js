import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import Photo from '../../components/Photo';
import Screen from '../../components/Screen';
import { COLOR_TOKENS } from '../../constants/theme';

export default function PhotoViewerScreen({ route }) {
  const { fileName, photoKey, itemLabel } = route.params;
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(null);
  const isLoaded = aspectRatio !== null;
  // ResumableZoom limits panning to the bounds of its child, so the child has the photo's own shape.
  const photoSize = fitContainer(aspectRatio ?? 1, viewport);

  return (
    <Screen title={itemLabel}>
      <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.viewport}>
        <ResumableZoom extendGestures>
          <Photo
            fileName={fileName}
            photoKey={photoKey}
            accessibilityLabel={`Photo of ${itemLabel}`}
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={[styles.photo, photoSize, isLoaded && styles.loadedPhoto]}
          />
        </ResumableZoom>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: COLOR_TOKENS.backdrop },
  photo: { borderRadius: 0 },
  loadedPhoto: { backgroundColor: COLOR_TOKENS.backdrop },
});
