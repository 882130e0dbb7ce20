// Run mode's text is already large, and its timer and Done must stay on screen,
// so it follows the phone's text size only this far. The script has its own size.
export const STAGE_SCALE = 1.2;
