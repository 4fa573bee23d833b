import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Feeds React Query's onlineManager and focusManager, which the rest of the app reads. */
export default function useDeviceStateListeners() {
  useEffect(() => {
    // By default NetInfo polls a Google host on iOS. The app contacts only its own API.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // isConnected is null while the connection type is unknown.
    return NetInfo.addEventListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
