/** The `https` URL of `latest.json`. While it is null, the app makes no network request. */
export const LATEST_RELEASE_URL: string | null = null;

/** The numeric Apple ID from App Store Connect. While it is null, iOS links to a store search. */
export const APP_STORE_ID: string | null = null;
