// An SMS adapter for tests, which keeps the last message in a file.
import { writeFile } from 'node:fs/promises';

/** @type {import('../../ports').Messenger} */
export default {
  send: (message) => writeFile(process.env.TEST_SMS_FILE, JSON.stringify(message)),
};
