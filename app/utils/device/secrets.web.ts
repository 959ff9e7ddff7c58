/** A browser has no keychain, so a session there lasts as long as its tab. */
export const secrets = {
  read: async (key: string): Promise<string | null> => sessionStorage.getItem(key),
  write: async (key: string, value: string): Promise<void> => sessionStorage.setItem(key, value),
  erase: async (key: string): Promise<void> => sessionStorage.removeItem(key),
};
