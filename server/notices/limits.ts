/** Mail services allow a sender only a few connections at once. */
export const MAIL_CONNECTIONS = 5;
