/** The mail server works, and has said that it will never take this message. */
export class PermanentFailure extends Error {}
