const NAVY = '#2C3D5B';
const INK = '#1E2B4F';
const GOLD = '#FFD700';
const WHITE = '#FFFFFF';

const shared = {
  header: NAVY,
  onHeader: WHITE,
  onHeaderMuted: '#DDE3EE',
  headerControl: '#4A5973',
  headerPattern: '#3A4B68',
  backdrop: 'rgba(10, 15, 28, 0.6)',
  softShadow: '0 2px 6px rgba(30, 43, 79, 0.12)',
};

// A tone is a text colour with the ground it sits on: `high` on `highGround`.
export const LIGHT = {
  ...shared,
  action: NAVY,
  onAction: WHITE,
  page: '#F4F6FA',
  card: WHITE,
  field: WHITE,
  soft: '#E5EAF2',
  text: INK,
  muted: '#566586',
  line: '#E5EAF2',
  outline: '#C5CDDC',
  neutral: INK,
  neutralGround: '#F4F4F4',
  high: '#B3261E',
  highGround: '#FDECEA',
  medium: '#8A5300',
  mediumGround: '#FFF3DC',
  low: '#2C5D8F',
  lowGround: '#E8F0F9',
  done: '#256B2A',
  doneGround: '#E8F5E9',
};

export const DARK = {
  ...shared,
  action: GOLD,
  onAction: INK,
  page: '#141C30',
  card: '#22304D',
  field: NAVY,
  soft: NAVY,
  text: WHITE,
  muted: '#B0B8C1',
  line: '#41547A',
  outline: '#41547A',
  softShadow: '0 2px 6px rgba(0, 0, 0, 0.3)',
  neutral: WHITE,
  neutralGround: NAVY,
  high: '#FFB4AB',
  highGround: '#5C2624',
  medium: '#FFCF7A',
  mediumGround: '#54400F',
  low: '#B5D2F5',
  lowGround: '#27456B',
  done: '#9CDBA0',
  doneGround: '#1F4624',
};
