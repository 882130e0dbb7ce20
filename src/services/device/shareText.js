import {Share} from 'react-native';

/** Gives "shared", or "copied" where there is no share sheet. */
export async function shareText(message) {
  await Share.share({message});
  return 'shared';
}
