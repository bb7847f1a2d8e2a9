export { APP_NAME, TODAY_DEEP_LINK } from './app';
export { APP_STORE_ID, LATEST_RELEASE_URL } from './release';
