export const RADIUS = { card: 24, tile: 20, control: 16, pill: 999 };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 18, xl: 24 };

export const CARD_PADDING = SPACING.lg;
export const TOUCH_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 68;
/** A phone's header shares its width with up to three controls, so its title has a fixed size. */
export const PHONE_TITLE_SIZE = 22;
export const PAGE_FOOTER_HEIGHT = 36;

export const SPRING_CONFIG = { duration: 250, dampingRatio: 0.85 };

export const THUMB_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.45)';
export const FLOATING_SHADOW = '0 12px 32px rgba(0, 0, 0, 0.35)';
