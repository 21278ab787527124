export const browserKeyStore = {
  readKey: async (name) => localStorage.getItem(name),
  writeKey: async (name, value) => localStorage.setItem(name, value),
  deleteKey: async (name) => localStorage.removeItem(name),
};
