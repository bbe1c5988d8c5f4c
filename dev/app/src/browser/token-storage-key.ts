/** The localStorage key of the session tokens. Browser tests write it to start signed in. */
export const TOKEN_STORAGE_KEY = 'anouta-dev.tokens';
