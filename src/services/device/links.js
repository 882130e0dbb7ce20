import {Linking} from 'react-native';

/** Says whether an app took the link. `canOpenURL` lies without manifest queries. */
export const openLink = url =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
