import {useContext} from 'react';
import {LookContext} from '../context/Preferences';

export const useColors = () => useContext(LookContext).colors;
export const usePaints = () => useContext(LookContext).paints;
export const useIsDark = () => useContext(LookContext).dark;
