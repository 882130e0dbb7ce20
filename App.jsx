import {useState} from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {DialogHost} from './src/components/dialogs/DialogHost';
import {Toasts} from './src/components/Toasts';
import {Preferences} from './src/context/Preferences';
import {StoreContext} from './src/context/StoreContext';
import {Root} from './src/navigation/Root';
import {createAppStore} from './src/services/appStore';

export default function App() {
  const [store] = useState(createAppStore);
  return (
    <StoreContext.Provider value={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Preferences>
          <DialogHost>
            <Root />
          </DialogHost>
          <Toasts />
        </Preferences>
      </SafeAreaProvider>
    </StoreContext.Provider>
  );
}
