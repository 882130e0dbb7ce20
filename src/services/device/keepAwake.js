export {
  activateKeepAwake as keepAwake,
  deactivateKeepAwake as allowSleep,
} from '@sayem314/react-native-keep-awake';
