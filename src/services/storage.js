import AsyncStorage from "@react-native-async-storage/async-storage";

/** String key-value storage. A missing key reads as null. */
export const storage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  readItem: (key) => AsyncStorage.getItem(key),
  readItems: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, text]) => text),
  writeItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
