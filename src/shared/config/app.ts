export const APP_NAME = 'Nawa';

/** The deep link that the home widget opens. `AndroidManifest.xml` declares its scheme and host. */
export const TODAY_DEEP_LINK = 'nawa://today';
