import {withoutId} from '../lists';
import {mustFind, stamped, upsert} from './common';

export const saveTransaction = (fields, now) => ({
  reads: ['transactions'],
  apply(get) {
    const entries = get('transactions');
    const entry = stamped('transactions', entries, fields, now);
    if (entry.eventId !== null) mustFind(get('events'), entry.eventId);
    return {transactions: upsert(entries, entry)};
  },
});

export const deleteTransaction = id => ({
  reads: ['transactions'],
  apply: get => ({transactions: withoutId(get('transactions'), id)}),
});
