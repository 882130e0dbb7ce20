import {
  callLink,
  eventsOfClient,
  mailLink,
  searchClients,
  smsLink,
  tidyEmail,
  tidyPhone,
} from '../../src/domain/clients';
import {aClient, anEvent} from '../support/records';

test.each([
  ['+44 (0)20 7946-0000', '+442079460000'],
  ['(020) 7946 0000', '02079460000'],
])('%s is dialled as %s', (phone, dialled) => {
  expect(callLink(phone)).toBe(`tel:${dialled}`);
  expect(smsLink(phone)).toBe(`sms:${dialled}`);
});

test('a mail link holds the address and cannot add a recipient', () => {
  expect(mailLink('ana@example.com')).toBe('mailto:ana@example.com');
  expect(mailLink('ana@example.com?bcc=bo@example.com')).toBe(
    'mailto:ana@example.com%3Fbcc%3Dbo@example.com',
  );
});

test('a copied number is made plain', () => {
  expect(tidyPhone('\u202a０３\u20111234\u202c ')).toBe('03-1234');
});

test.each([
  'Ana <ana@example.com>',
  'mailto:ana@example.com',
  ' ana＠example.com ',
])('the address is taken out of "%s"', text => {
  expect(tidyEmail(text)).toBe('ana@example.com');
});

test.each(['jose', 'rotary', '7946', 'jp@example'])(
  'a client is found by "%s"',
  query => {
    const client = aClient({
      name: 'José',
      organisation: 'Rotary',
      phone: '020 7946',
      email: 'jp@example.com',
    });
    expect(searchClients([aClient({id: 'other'}), client], query)).toEqual([
      client,
    ]);
  },
);

test('a client’s events are only their own', () => {
  const events = [anEvent({clientId: 'client'}), anEvent({id: 'other'})];
  expect(eventsOfClient(events, 'client')).toEqual([events[0]]);
  expect(eventsOfClient(events, 'new')).toEqual([]);
});
