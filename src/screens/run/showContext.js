import {createContext, useContext} from 'react';

// Run mode's text is already large, and its timer and Done must stay on screen,
// so it follows the phone's text size only this far. The script has its own size.
export const STAGE_SCALE = 1.2;

export const ShowContext = createContext(null);

/**
 * `{event, plan, row, openedAt}`, where `row` is the current one. Only the parts
 * that show it read it, so a tick does not redraw the frames around them.
 */
export const useShow = () => useContext(ShowContext);
