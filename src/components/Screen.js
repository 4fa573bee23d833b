import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS } from '../constants/theme';
import ActionBarHeightContext from '../context/ActionBarHeightContext';
import ActionBar from './ActionBar';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

/** The frame of every signed-in screen. actionBar is the content of the fixed bottom bar. */
export default function Screen({ title, headerAction, actionBar, children }) {
  const [actionBarHeight, setActionBarHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} action={headerAction} />
      <OfflineBanner />
      <ActionBarHeightContext value={actionBarHeight}>
        <View style={styles.content}>{children}</View>
      </ActionBarHeightContext>
      {actionBar && (
        <ActionBar onLayout={({ nativeEvent }) => setActionBarHeight(nativeEvent.layout.height)}>
          {actionBar}
        </ActionBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOR_TOKENS.page },
  content: { flex: 1 },
});
