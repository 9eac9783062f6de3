/** The server that hands out the panel is the one that it talks to. Only Metro's own origin needs the setting. */
export const serverUrl = ((__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin).replace(/\/+$/, '');
