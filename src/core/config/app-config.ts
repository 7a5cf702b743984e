/** Values fixed at build time by `app.config.ts`. */
export interface AppConfig {
  version: string;
  apiBaseUrl: string;
  termsUrl: string | null;
  privacyUrl: string | null;
}
