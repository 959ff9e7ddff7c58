/** Apart from their code, which the command line need not load to name them. */
export const RECORD_KINDS = ['payments', 'memberships', 'checkins'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];
