/** Build settings that react-native-dotenv inlines; see .env.example. */
declare module '@env' {
  export const TRAMO_API_URL: string | undefined;
  export const TRAMO_MAPS_API_KEY: string | undefined;
}
