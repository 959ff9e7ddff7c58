/** What a screen needs of a query to show its data, its error or a spinner. */
export interface Loadable<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}
