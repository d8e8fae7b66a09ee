/** Keeps an open follow-up in the tab's session storage, across a reload or a change of language. */

/** What the page needs in order to poll for a reply. */
export interface FollowUpTicket {
  token: string;
  /** On the browser's clock. */
  closesAt: number;
}

/** Null removes the ticket of `slug`. */
export function storeTicket(slug: string, ticket: FollowUpTicket | null): void {
  try {
    if (ticket) sessionStorage.setItem(slug, JSON.stringify(ticket));
    else sessionStorage.removeItem(slug);
  } catch {
    // A browser that blocks cookies blocks this storage too. The follow-up then ends with the page.
  }
}

/** Returns the stored ticket of `slug` if it is still open, and removes it otherwise. */
export function loadTicket(slug: string): FollowUpTicket | null {
  try {
    const ticket = JSON.parse(sessionStorage.getItem(slug) ?? 'null') as FollowUpTicket | null;
    if (ticket && ticket.closesAt > Date.now()) return ticket;
    sessionStorage.removeItem(slug);
  } catch {
    // The storage is blocked, so it holds no ticket.
  }
  return null;
}
