import {createContext} from 'react';

export const StoreContext = createContext(null);
