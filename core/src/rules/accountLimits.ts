export const USERNAME_LENGTH = { min: 2, max: 64 };
export const PASSWORD_LENGTH = { min: 8, max: 128 };
export const KEYWORD_LENGTH = { min: 2, max: 20 };
export const MAX_KEYWORD_ALERTS = 20;
export const FEEDBACK_LENGTH = { min: 5, max: 1000 };
