/* eslint-disable @typescript-eslint/no-require-imports -- An import would load these before the fixes are stored. */

// Android may start the app anew for each fix, so what storing one does not need is loaded when first called for.
export const loadLinking = (): typeof import('expo-linking') => require('expo-linking');
export const loadIntentLauncher = (): typeof import('expo-intent-launcher') => require('expo-intent-launcher');
export const loadLocalization = (): typeof import('expo-localization') => require('expo-localization');
export const loadNotifications = (): typeof import('expo-notifications') => require('expo-notifications');
