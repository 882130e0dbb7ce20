// Every time is read from the clock when it is drawn; nothing counts seconds.
import {useSyncExternalStore} from 'react';
import {dayOf, MINUTE, wholeSecond, zoneMark} from '../domain/dates';
import {everyMinute, everySecond} from '../services/clock';

const thisSecond = () => wholeSecond(Date.now());
const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;
const today = () => dayOf(Date.now());
const zone = () => zoneMark(Date.now());

export const useSecond = () => useSyncExternalStore(everySecond, thisSecond);
export const useMinute = () => useSyncExternalStore(everyMinute, thisMinute);
export const useToday = () => useSyncExternalStore(everyMinute, today);
export const useZone = () => useSyncExternalStore(everySecond, zone);
