import { create } from 'zustand';

/** Online means that the server answers, whatever the device says about its network. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = (): boolean => useConnection((connection) => connection.online);
export const isOnline = (): boolean => useConnection.getState().online;

/** Returns the function that stops listening. */
export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe(({ online }, before) => {
    if (online && !before.online) listener();
  });
}
