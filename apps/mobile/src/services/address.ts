/** Set when the app is built. The default suits a simulator beside a server started with `npm start`. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000').replace(/\/+$/, '');
