// Intl.NumberFormat is several times slower, and a billing run writes thousands of these a second.
export function grouped(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}
