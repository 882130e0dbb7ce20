import {useWindowDimensions} from 'react-native';

/** A phone scales text by itself. */
export const fontSize = size => size;

export const useTextScale = () => useWindowDimensions().fontScale;
