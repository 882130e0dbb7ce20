import {
  aClient,
  allData,
  anEvent,
  aSegment,
  aTask,
  aTransaction,
} from './records';

const SCRIPT =
  'Please fill your glasses. Two fathers have waited a long time for this evening, ' +
  'and each has been promised the microphone.\n\nFirst, the father of the bride.';

/** A few bookings with something in every field, for looking at screens. */
export const weddingData = () =>
  allData({
    clients: [
      aClient({
        organisation: 'Events office',
        phone: '+44 20 7946 0000',
        email: 'events@example.org',
        address: '1 Pier Road',
      }),
      aClient({id: 'hotel', name: 'Riverside Palace'}),
    ],
    events: [
      anEvent({
        venue: 'Riverside Palace',
        clientId: 'client',
        endTime: '22:00',
        feeMinor: 120000,
      }),
      anEvent({
        id: 'gala',
        title: 'Harbour Trust Gala',
        type: 'gala',
        date: '2027-03-13',
        startTime: '19:00',
        venue: 'Pier Hall',
        clientId: 'client',
        status: 'completed',
      }),
      anEvent({
        id: 'kickoff',
        title: 'Spring kick-off',
        type: 'corporate',
        date: '2027-03-05',
        startTime: '09:00',
        venue: 'Tower 2',
      }),
    ],
    segments: [
      {title: 'Guests arrive', durationMin: 15, person: 'DJ'},
      {
        title: 'Opening words',
        durationMin: 10,
        person: 'Me',
        script:
          'Good evening, family and friends, and welcome to the Riverside Palace.',
      },
      {
        title: 'Grand entrance',
        durationMin: 10,
        person: 'Couple',
        fixedTime: '18:20',
      },
      {
        title: 'Toasts',
        durationMin: 20,
        person: 'Both fathers',
        script: SCRIPT,
        notes: 'Hand-held mic 2',
      },
      {title: 'Dinner', durationMin: 60, person: 'Kitchen', fixedTime: '19:05'},
      {title: 'First dance', durationMin: 15, person: 'Couple'},
    ].map(aSegment),
    tasks: [
      {
        title: 'Sign the contract',
        priority: 'high',
        done: true,
        daysBefore: 30,
        dueDate: '2027-02-18',
      },
      {
        title: 'Check how each name is said',
        priority: 'high',
        daysBefore: 7,
        dueDate: '2027-03-13',
      },
      {
        title: 'Sound check',
        priority: 'high',
        daysBefore: 0,
        dueDate: '2027-03-20',
      },
      {title: 'Rehearse the opening aloud', dueDate: '2027-03-15'},
      {title: 'Print cue cards', daysBefore: 1, dueDate: '2027-03-19'},
      {title: 'Book the taxi', done: true},
      {title: 'Prepare filler material', priority: 'low'},
    ].map(aTask),
    transactions: [
      {
        amountMinor: 40000,
        date: '2027-02-18',
        category: 'Deposit',
        eventId: 'event',
      },
      {
        amountMinor: 150000,
        date: '2027-03-13',
        category: 'Fee',
        eventId: 'gala',
      },
      {
        kind: 'expense',
        amountMinor: 12050,
        date: '2027-03-12',
        category: 'Travel',
        eventId: 'event',
      },
      {
        kind: 'expense',
        amountMinor: 30000,
        date: '2027-01-09',
        category: 'Microphone',
      },
    ].map(aTransaction),
  });
