import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../theme/tokens';

/** The scrolling body of a form screen. It keeps the focused field and its error above the keyboard. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={56}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      <View style={styles.content}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: 790, gap: SPACING.xl },
});
