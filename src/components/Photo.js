import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, RADIUS_TOKENS, SIZE_TOKENS } from '../constants/theme';
import { usePlatform } from '../context/PlatformContext';
import usePhotoSource from '../hooks/usePhotoSource';
import AppText from './AppText';
import Icon from './Icon';

function LocalImage({ fileName, ...imageProps }) {
  const { fileStore } = usePlatform();
  return (
    <Image
      source={{ uri: fileStore.getFileUri(fileName) }}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}

function ServerImage({ photoKey, isThumbnail, ...imageProps }) {
  const { source, hasError, handleError } = usePhotoSource({
    photoKey,
    size: isThumbnail ? 'thumbnail' : undefined,
  });

  if (!source) {
    return (
      <>
        <Icon name={hasError ? 'cloud-off' : 'image'} color={COLOR_TOKENS.textPlaceholder} />
        {hasError && !isThumbnail && (
          <AppText variant="detail" isCentered>
            {"Couldn't load the photo.\nCheck your connection."}
          </AppText>
        )}
      </>
    );
  }
  return (
    <Image source={source} onError={handleError} style={StyleSheet.absoluteFill} {...imageProps} />
  );
}

/**
 * Shows a photo on the phone (fileName) or on the server (photoKey). A thumbnail has a fixed size.
 * Other props go to the expo-image Image.
 */
export default function Photo({
  fileName,
  photoKey,
  accessibilityLabel,
  isThumbnail = false,
  style,
  ...imageProps
}) {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, isThumbnail && styles.thumbnail, style]}
    >
      {fileName ? (
        <LocalImage fileName={fileName} {...imageProps} />
      ) : (
        <ServerImage key={photoKey} photoKey={photoKey} isThumbnail={isThumbnail} {...imageProps} />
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
