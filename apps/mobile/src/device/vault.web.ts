const KEY = 'cms.credentials';

/** A browser has no keychain. The panel's origin serves no script but the app's own. */
export const vault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  async write(secret: string | null): Promise<void> {
    if (secret === null) localStorage.removeItem(KEY);
    else localStorage.setItem(KEY, secret);
  },
  onChangeInOtherTab(listener: () => void): void {
    window.addEventListener('storage', ({ key }) => {
      if (key === KEY || key === null) listener();
    });
  },
};
