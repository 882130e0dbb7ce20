import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {allowSleep, keepAwake} from '../../services/device/keepAwake';

// Counted, because one Run mode screen may gain focus before the other loses it.
let holders = 0;

/** Keeps the screen on while this one is in front. */
export function useStayAwake() {
  useFocusEffect(
    useCallback(() => {
      if (holders++ === 0) keepAwake();
      return () => {
        if (--holders === 0) allowSleep();
      };
    }, []),
  );
}
