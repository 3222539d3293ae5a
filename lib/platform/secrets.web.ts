import type { SecretStorage } from "../ports";

const prefix = "secret:";

/** A browser has no keychain. Its secrets are as safe as the page's origin and the user's profile. */
export const secrets: SecretStorage = {
  getItem: async (key) => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async (key) => localStorage.removeItem(prefix + key),
};
