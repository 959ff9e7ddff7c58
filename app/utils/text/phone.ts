/** 010-1234-5678, from the digits that the server keeps. */
export function hyphenated(phone: string): string {
  return phone.replace(/^(\d{3})(\d+)(\d{4})$/, '$1-$2-$3');
}
