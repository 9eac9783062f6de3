export const keychain = new Map<string, string>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = async (key: string) => keychain.get(key) ?? null;
export const deleteItemAsync = async (key: string) => void keychain.delete(key);

export async function setItemAsync(key: string, value: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  if (value.length > 2048) throw new Error('Some iOS versions refuse a value this long');
  keychain.set(key, value);
}
