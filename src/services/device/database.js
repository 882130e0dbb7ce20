import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const openDatabase = () => createAsyncStorage('mc-events');
