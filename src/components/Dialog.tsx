import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Card} from './Card';
import {Overlay} from './Overlay';
import {Scrim} from './Scrim';

interface Props {
  title: string;
  onClose: () => void;
  /** The body and the buttons, one of which must close the dialog. */
  children: ReactNode;
}

/** A centred modal dialog, open while it is mounted. A tap outside it discards nothing. */
export function Dialog({title, onClose, children}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <Scrim />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}>
          <View style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
            <Card style={styles.card}>
              <AppText role="heading" variant="headline">
                {title}
              </AppText>
              {children}
            </Card>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  scrollContent: {flexGrow: 1, justifyContent: 'center', padding: SPACING.margin},
  card: {alignSelf: 'center', width: '100%', maxWidth: 400, padding: 20, borderRadius: 24},
});
