/** The mail server works, but will not take this message. */
export class AddressRejected extends Error {}
