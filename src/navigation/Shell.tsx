import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {NavigationContainer, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import AddSheetHost from '../components/add/AddSheetHost';
import QuestionHost from '../components/QuestionHost';
import ToastHost from '../components/ToastHost';
import {useCatalogueUpdates} from '../hooks/useCatalogueUpdates';
import {useRoundAlerts} from '../hooks/useRoundAlerts';
import {useSyncing} from '../hooks/useSyncing';
import {useColors, useScheme} from '../theme';
import {linking} from './linking';
import ScreenStack from './ScreenStack';

const FONTS: Theme['fonts'] = {
  regular: {fontFamily: 'System', fontWeight: '400'},
  medium: {fontFamily: 'System', fontWeight: '500'},
  bold: {fontFamily: 'System', fontWeight: '600'},
  heavy: {fontFamily: 'System', fontWeight: '700'},
};

const DOCUMENT_TITLE = {formatter: (): string => 'Card Companion'};

/** Everything that runs once the database is open: screens, overlays and background work. */
const Shell = () => {
  useSyncing();
  useCatalogueUpdates();
  useRoundAlerts();
  const colors = useColors();
  const dark = useScheme() === 'dark';
  const theme = useMemo(
    (): Theme => ({
      dark,
      fonts: FONTS,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.dangerFill,
      },
    }),
    [colors, dark],
  );
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      <BottomSheetModalProvider>
        <View testID="app" style={StyleSheet.absoluteFill}>
          <ScreenStack />
        </View>
        <AddSheetHost />
      </BottomSheetModalProvider>
      <QuestionHost />
      <ToastHost />
    </NavigationContainer>
  );
};

export default Shell;
