import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import {queryClient} from './hooks/queries';
import Shell from './navigation/Shell';
import StartupGate from './screens/StartupGate';
import {makeStyles, useScheme} from './theme';

const App = () => (
  <GestureHandlerRootView style={useStyles().root}>
    <StatusBar barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'} />
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary>
          <StartupGate>
            <Shell />
          </StartupGate>
        </ErrorBoundary>
      </QueryClientProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const useStyles = makeStyles(colors => ({root: {flex: 1, backgroundColor: colors.page}}));

export default App;
