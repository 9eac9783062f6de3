import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { noteUnreachable, probeServer } from '@/services/http';
import { reloadManifest } from '@/services/manifest';
import { onReconnect, useConnection } from '@/stores/connection';
import { currentUserId } from '@/stores/session';

function catchUp() {
  if (currentUserId() !== null) void reloadManifest();
}

/** Follows the network and the app's return to the foreground. Returns the function that stops it. */
export function watchDevice(): () => void {
  onlineManager.setEventListener((setOnline) => useConnection.subscribe(({ online }) => setOnline(online)));
  const stopReconnect = onReconnect(catchUp);
  const network = addNetworkStateListener(({ isConnected }) => (isConnected ? probeServer() : noteUnreachable()));
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') catchUp();
  });
  return () => {
    stopReconnect();
    network.remove();
    appState.remove();
  };
}
