export const APP_VERSION_HEADER = 'app-version';
export const UPDATE_REQUIRED_HEADER = 'update-required';
export const NETWORK_VERSION_HEADER = 'network-version';
