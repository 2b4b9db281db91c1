import * as SecureStore from "expo-secure-store";

// A refresh can finish after the phone is locked, and its new token must still be saved.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage = {
  read: (key: string) => SecureStore.getItemAsync(key, options),
  write: (key: string, value: string) =>
    SecureStore.setItemAsync(key, value, options),
  remove: (key: string) => SecureStore.deleteItemAsync(key, options),
};
