export const MAIL_CONNECTIONS = 5;

/** The mail server works, but will not take this message. */
export class AddressRejected extends Error {}
