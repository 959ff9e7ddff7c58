import NetInfo from '@react-native-community/netinfo';

// On its first use, NetInfo would have an iPhone probe a Google host. Bugsnag uses it too.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function hasNetwork(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected !== false;
}

export function watchNetwork(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
