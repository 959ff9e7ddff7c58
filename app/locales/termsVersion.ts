/**
 * The version of the terms in these texts (`checkout.terms`). An app stays on phones after the
 * server has moved on, so it names its own, and buys only while the two agree.
 */
export const SHOWN_TERMS_VERSION = '2027-01';
