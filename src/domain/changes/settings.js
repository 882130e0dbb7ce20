export const changeSettings = fields => ({
  reads: [],
  apply: get => ({settings: {...get('settings'), ...fields}}),
});
