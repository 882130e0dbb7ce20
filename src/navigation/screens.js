// A screen's code, with its libraries, is evaluated when it is first needed.
export const TAB_SCREENS = {
  events: () => require('../screens/events/EventsScreen').EventsScreen,
  clients: () => require('../screens/clients/ClientsScreen').ClientsScreen,
  finance: () => require('../screens/finance/FinanceScreen').FinanceScreen,
  settings: () => require('../screens/settings/SettingsScreen').SettingsScreen,
};

export const STACK_SCREENS = {
  Event: () => require('../screens/events/EventDetailScreen').EventDetailScreen,
  EventForm: () => require('../screens/events/EventFormScreen').EventFormScreen,
  SegmentForm: () =>
    require('../screens/rundown/SegmentFormScreen').SegmentFormScreen,
  EditRundown: () =>
    require('../screens/rundown/EditRundownScreen').EditRundownScreen,
  TaskForm: () => require('../screens/checklist/TaskFormScreen').TaskFormScreen,
  AddTasks: () => require('../screens/checklist/AddTasksScreen').AddTasksScreen,
  DueToday: () => require('../screens/checklist/DueTodayScreen').DueTodayScreen,
  Run: () => require('../screens/run/RunScreen').RunScreen,
  RunOrder: () => require('../screens/run/RunOrderScreen').RunOrderScreen,
  Client: () =>
    require('../screens/clients/ClientDetailScreen').ClientDetailScreen,
  ClientForm: () =>
    require('../screens/clients/ClientFormScreen').ClientFormScreen,
  TransactionForm: () =>
    require('../screens/finance/TransactionFormScreen').TransactionFormScreen,
};

export const recoveryScreen = () =>
  require('../screens/settings/RecoveryScreen').RecoveryScreen;
