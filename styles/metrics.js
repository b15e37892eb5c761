export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32};
export const RADIUS = 10;
export const TOUCH_TARGET = 48;
export const GUTTER = 14;

/** Centres content and stops it at a comfortable line length on tablets and in landscape. */
export const COLUMN = {width: '100%', maxWidth: 680, alignSelf: 'center'};
