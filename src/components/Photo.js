import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, RADIUS_TOKENS, SIZE_TOKENS } from '../constants/theme';
import { usePlatform } from '../context/PlatformContext';
import usePhotoSource from '../hooks/usePhotoSource';
import Icon from './Icon';

function LocalImage({ fileName, contentFit }) {
  const { fileStore } = usePlatform();
  return (
    <Image
      source={{ uri: fileStore.getFileUri(fileName) }}
      cachePolicy="memory"
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}

function ServerImage({ photoKey, isThumbnail, contentFit }) {
  const { source, hasError, handleError } = usePhotoSource({
    photoKey,
    size: isThumbnail ? 'thumbnail' : undefined,
  });

  if (!source) {
    return <Icon name={hasError ? 'cloud-off' : 'image'} color={COLOR_TOKENS.textPlaceholder} />;
  }
  return (
    <Image
      source={source}
      contentFit={contentFit}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Shows a photo on the phone (fileName) or on the server (photoKey). A thumbnail has a fixed size. */
export default function Photo({
  fileName,
  photoKey,
  accessibilityLabel,
  isThumbnail = false,
  contentFit = 'cover',
  style,
}) {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, isThumbnail && styles.thumbnail, style]}
    >
      {fileName ? (
        <LocalImage fileName={fileName} contentFit={contentFit} />
      ) : (
        <ServerImage
          key={photoKey}
          photoKey={photoKey}
          isThumbnail={isThumbnail}
          contentFit={contentFit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS_TOKENS.thumbnail,
    backgroundColor: COLOR_TOKENS.divider,
  },
  thumbnail: { width: SIZE_TOKENS.thumbnail, height: SIZE_TOKENS.thumbnail },
});
