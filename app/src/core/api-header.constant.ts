export const APP_VERSION_HEADER = 'app-version';
export const UPDATE_REQUIRED_HEADER = 'update-required';
