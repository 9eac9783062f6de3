import type { TableChange } from './tables';

const channel = new BroadcastChannel('cms-device');

export const otherTabs = {
  tell: (change: TableChange) => channel.postMessage(change),
  listen: (listener: (change: TableChange) => void) =>
    channel.addEventListener('message', ({ data }) => listener(data)),
  // Browsers offer locks on secure origins only.
  exclude: async <Result>(name: string, work: () => Promise<Result>): Promise<Result> =>
    navigator.locks ? await navigator.locks.request(`cms-${name}`, work) : work(),
};
