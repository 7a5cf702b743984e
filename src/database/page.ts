export interface Page {
  offset: number;
  limit: number;
}

/** The number of rows that a scrolling list reads at a time. */
export const PAGE_SIZE = 50;
