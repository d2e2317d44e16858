/** The dark theme's `background`, for the icon and the splash screen. */
export const LAUNCH_BACKGROUND_COLOR = '#0F0F14';

/** The dark theme's `primary`, which tints the notification icon on Android. */
export const NOTIFICATION_COLOR = '#5F55F2';
