import type { TokenStorage } from '@/core/device/token-storage';

const TOKEN_KEY = 'apiToken';

export const previewTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
