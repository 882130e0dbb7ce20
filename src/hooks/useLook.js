import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {LookContext} from '../context/Preferences';

export const useColors = () => useContext(LookContext).colors;
export const usePaints = () => useContext(LookContext).paints;
export const useIsDark = () => useContext(LookContext).dark;

/** A small phone, or one on its side: there, height is spared. */
export const useIsShort = () => useWindowDimensions().height < 620;
