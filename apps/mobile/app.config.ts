import type { ConfigContext, ExpoConfig } from 'expo/config';

export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  extra: { apiUrl: process.env.API_URL?.replace(/\/$/, '') ?? 'http://127.0.0.1:4000' },
});
