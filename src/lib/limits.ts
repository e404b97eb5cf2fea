export const MAX_NAME_LENGTH = 60;
export const MAX_QUERY_LENGTH = 100;
export const MAX_NOTE_LENGTH = 280;
export const MAX_LINK_LENGTH = 2000;
export const MAX_SAVED_CITY_COUNT = 20;
export const MAX_PROFILE_COUNT = 12;
export const MAX_TIMER_COUNT = 10;
export const MAX_ALARM_TRIGGER_COUNT = 50;
