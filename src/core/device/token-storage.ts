/** Encrypted storage for the API's bearer token. On iOS the token can outlive a reinstall. */
export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
