import type { Client } from './client';
import type { Formatter } from './formatter';
import type { MailingFilter } from './mailing';
import { hasPhone, type Recipient } from './message';
import { formatCount } from './text';

/** A client who matches a mailing's filter. */
export interface MailingCandidate extends Pick<
  Client,
  'id' | 'name' | 'phone' | 'channel' | 'mailingOptOut'
> {
  hasUpcomingAppointment: boolean;
}

export interface MailingAudience {
  /** The candidates who can be sent a mailing. */
  reachableClients: (MailingCandidate & Recipient & { isSelected: boolean })[];
  missingPhoneCount: number;
  optedOutCount: number;
}

/**
 * Everyone starts selected, except a lapsed client who is already booked. `toggledIds` holds the
 * clients whose selection the user reversed.
 */
export function createAudience(
  candidates: MailingCandidate[],
  filter: MailingFilter,
  toggledIds: string[],
): MailingAudience {
  const toggledIdSet = new Set(toggledIds);
  const consentingClients = candidates.filter((candidate) => !candidate.mailingOptOut);
  const reachableClients = consentingClients.filter(hasPhone).map((client) => {
    const isSelectedByDefault = filter.type !== 'lastAppointment' || !client.hasUpcomingAppointment;
    return {
      ...client,
      isSelected: toggledIdSet.has(client.id) ? !isSelectedByDefault : isSelectedByDefault,
    };
  });
  return {
    reachableClients,
    missingPhoneCount: consentingClients.length - reachableClients.length,
    optedOutCount: candidates.length - consentingClients.length,
  };
}

export function describeMailingFilter(filter: MailingFilter, { formatMonth }: Formatter): string {
  switch (filter.type) {
    case 'all':
      return 'All clients';
    case 'lastAppointment':
      return `Not seen for ${formatCount(filter.olderThanDays, 'day')}`;
    case 'birthdayMonth':
      return `Birthdays in ${formatMonth(filter.month)}`;
  }
}
