import {cachedByIdentity, groupBy} from './lists';
import {searchBy} from './search';
import {plainDigits, tidyLine, withoutInvisibles} from './text';

export const searchClients = searchBy(
  client =>
    `${client.name} ${client.organisation} ${client.phone} ${client.email}`,
);

const eventsByClient = cachedByIdentity(events =>
  groupBy(events, event => event.clientId),
);

export const eventsOfClient = (events, clientId) =>
  eventsByClient(events).get(clientId) ?? [];

/** A number as copied from a contacts app, with its special dashes made plain. */
export const tidyPhone = text =>
  tidyLine(withoutInvisibles(plainDigits(text))).replace(/[‐-―−ー]/g, '-');

/** An address as copied from a mail app, without "mailto:" or "Name <…>". */
export const tidyEmail = text =>
  tidyLine(withoutInvisibles(text.normalize('NFKC')))
    .replace(/^[^<>@]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '');

// "+44 (0)20…" is written with a 0 that is not dialled.
const dialled = phone =>
  phone.replace(/^(\+[\d -]+)\(0\)/, '$1').replace(/[^\d+]/g, '');

export const callLink = phone => `tel:${dialled(phone)}`;
export const smsLink = phone => `sms:${dialled(phone)}`;
export const mailLink = email =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
