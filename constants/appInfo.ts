import Constants from 'expo-constants';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

/** When it is empty, the mail app opens without a recipient. */
export const FEEDBACK_EMAIL = process.env.EXPO_PUBLIC_FEEDBACK_EMAIL ?? '';
