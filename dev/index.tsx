import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { App } from '../src/App';
import { getDirection } from '../src/i18n/languageInfo';
import type { Language } from '../src/schedule/languages';
import { browserDevice } from './browser/device';

// BottomSheetTextInput calls this on blur, and react-native-web has it only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

/** A browser takes fonts and mirroring from the `lang` and `dir` attributes, not from the `direction` style. */
function BrowserApp(): ReactNode {
  const [language, setLanguage] = useState<Language>('en');
  const attributes = { dir: getDirection(language) };
  useEffect(() => {
    Object.assign(document.documentElement, { lang: language, dir: getDirection(language) });
  }, [language]);
  return (
    <View {...attributes} style={styles.root}>
      <App device={browserDevice} onLanguageChange={setLanguage} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(BrowserApp);
