// expo-secure-store, with its rule for keys and the size of value that every phone accepts.
const values = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
  return key;
}

module.exports = {
  values,
  getItemAsync: async (key) => values.get(checked(key)) ?? null,
  deleteItemAsync: async (key) => void values.delete(checked(key)),
  async setItemAsync(key, value) {
    if (typeof value !== "string" || value.length > 2048) throw new Error("Invalid value");
    values.set(checked(key), value);
  },
};
