/** 010-1234-5678. Without its hyphens a spreadsheet takes it for a number, and drops the zero. */
export function withHyphens(phone: string | null): string | null {
  return phone && phone.replace(/^(\d{3})(\d+)(\d{4})$/, '$1-$2-$3');
}
