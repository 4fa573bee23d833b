import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, SPACING_TOKENS } from '../constants/theme';
import Card from './Card';
import EmptyState from './EmptyState';

/** Replaces a crashed tree with a recovery screen. Continuing remounts it from stored data. */
export default class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    // An error during the launch occurs before the navigator hides the splash screen.
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <Card>
          <EmptyState
            icon="error-outline"
            title="Something went wrong"
            hint="Your drafts and unsent inspections are still saved on this phone."
            actionLabel="Reload Rigwalk"
            onAction={() => this.setState({ hasError: false })}
          />
        </Card>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING_TOKENS.xxl,
    backgroundColor: COLOR_TOKENS.backdrop,
  },
});
