/** Height of the tab bar above the bottom safe area. */
export const TAB_BAR_HEIGHT = 58;

export const SCREEN_PADDING = 20;
