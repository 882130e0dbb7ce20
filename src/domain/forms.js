// Each form turns typed values into a record's fields, and is checked by the
// record's own rules.
import {mixed, object} from 'yup';
import {tidyEmail, tidyPhone} from './clients';
import {problem} from './fieldRules';
import {maxMinor, minorDigits} from './money';
import {readAmount} from './readAmount';
import {FIELDS} from './records';
import {readWholeNumber, tidyBlock, tidyLine} from './text';

const asIs = value => value;
const orNull = value => value || null;

// A reader gives a field's value, and a problem of its own if it finds one.
const plain = read => (value, values) => ({value: read(value, values)});

const amount =
  (groupMark, required) =>
  (text, {currency}) => {
    if (text.trim() === '')
      return {value: 0, problem: required ? problem('required') : null};
    const {minor, error} = readAmount(text, currency, groupMark);
    const digits = minorDigits(currency);
    if (error) {
      const max = maxMinor(currency) / 10 ** digits;
      return {problem: problem(error, {currency, digits, max})};
    }
    return {
      value: minor,
      problem: required && minor === 0 ? problem('positive') : null,
    };
  };

function defineForm(table, readers) {
  const names = Object.keys(readers);
  const check =
    name =>
    (value, {parent: values, createError}) => {
      const field = readers[name](value, values);
      const found = field.problem ?? FIELDS[table][name](field.value, values);
      return !found || createError({message: () => found});
    };
  const schema = object(
    Object.fromEntries(
      names.map(name => [name, mixed().nullable().test(check(name))]),
    ),
  );
  return {
    validate: values =>
      schema.validate(values, {abortEarly: false}).then(
        () => ({}),
        ({inner}) =>
          Object.fromEntries(inner.map(error => [error.path, error.errors[0]])),
      ),
    read: values =>
      Object.fromEntries(
        names.map(name => [name, readers[name](values[name], values).value]),
      ),
  };
}

const dueReaders = {
  daysBefore: plain((text, {dueMode}) => {
    if (dueMode === 'onTheDay') return 0;
    return dueMode === 'before' ? readWholeNumber(text) : null;
  }),
  dueDate: plain((day, {dueMode}) => (dueMode === 'fixed' ? day : null)),
};

export function dueValues({daysBefore, dueDate}) {
  const relativeMode = daysBefore === 0 ? 'onTheDay' : 'before';
  const fixedMode = dueDate === null ? 'none' : 'fixed';
  return {
    dueMode: daysBefore === null ? fixedMode : relativeMode,
    daysBefore: String(daysBefore || 7),
    dueDate: dueDate ?? '',
  };
}

export const dueForm = defineForm('tasks', dueReaders);

export const taskForm = defineForm('tasks', {
  title: plain(tidyLine),
  priority: plain(asIs),
  ...dueReaders,
});

export const segmentForm = defineForm('segments', {
  title: plain(tidyLine),
  durationMin: plain(readWholeNumber),
  startMode: plain(asIs),
  fixedTime: plain((time, {startMode}) =>
    startMode === 'fixed' ? time : null,
  ),
  person: plain(tidyLine),
  script: plain(tidyBlock),
  notes: plain(tidyBlock),
});

export const clientForm = defineForm('clients', {
  name: plain(tidyLine),
  organisation: plain(tidyLine),
  phone: plain(tidyPhone),
  email: plain(tidyEmail),
  address: plain(tidyBlock),
  notes: plain(tidyBlock),
});

export const eventForm = groupMark =>
  defineForm('events', {
    title: plain(tidyLine),
    type: plain(asIs),
    date: plain(asIs),
    startTime: plain(asIs),
    endTime: plain(orNull),
    venue: plain(tidyLine),
    clientId: plain(asIs),
    feeMinor: amount(groupMark, false),
    currency: plain(asIs),
    status: plain(asIs),
    notes: plain(tidyBlock),
  });

export const transactionForm = groupMark =>
  defineForm('transactions', {
    kind: plain(asIs),
    amountMinor: amount(groupMark, true),
    currency: plain(asIs),
    date: plain(asIs),
    category: plain(tidyLine),
    eventId: plain(asIs),
    note: plain(tidyBlock),
  });
