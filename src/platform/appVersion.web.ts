import {version} from '../../package.json';

/** react-native-device-info knows no version in a browser. */
export const appVersion = (): string => version;
