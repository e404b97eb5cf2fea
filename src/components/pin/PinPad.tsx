import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBackButton } from '../../hooks/system/useBackButton';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { clampNumber } from '../../lib/math';
import { PIN_LENGTH } from '../../lib/pin/pinState';
import type { Profile } from '../../lib/profiles/profile';
import { ThemeScope, useTheme } from '../../theme/ThemeProvider';
import { HEADER_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { Entrance } from '../Entrance';
import { IconDisc } from '../IconDisc';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { ScreenFrame } from '../ScreenFrame';
import { Text } from '../Text';
import { Keypad } from './Keypad';

function PinDots({ filledCount }: { filledCount: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={`${filledCount} of ${PIN_LENGTH} digits entered`} style={styles.dots}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { borderColor: colors.text, backgroundColor: index < filledCount ? colors.text : 'transparent' },
          ]}
        />
      ))}
    </View>
  );
}

interface PinPadProps extends PropsWithChildren {
  /** Null stands for the child lock. */
  profile: Profile | null;
  message: string;
  isError: boolean;
  disabled?: boolean;
  /** The digits clear when the result resolves. */
  onSubmit: (pin: string) => Promise<void>;
}

/** The full-screen keypad. It is presented as a sheet, so that it can cover the sheet that asked for it. */
export function PinPad({
  profile,
  message,
  isError,
  disabled = false,
  onSubmit,
  children,
}: PinPadProps): ReactNode {
  const { isPhone, isLandscape, safeSize } = useScreenLayout();
  const [digits, setDigits] = useState('');
  const closeSheet = useCloseSheet();
  useBackButton(closeSheet);

  const keySize = Math.floor(
    clampNumber((safeSize.height - HEADER_HEIGHT) / (isLandscape ? 5 : 10), TOUCH_TARGET_SIZE, 96),
  );
  const avatarSize = keySize * (isPhone ? 1.1 : 1.33);

  const appendDigit = (digit: string): void => {
    if (digits.length === PIN_LENGTH) return;
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length === PIN_LENGTH) void onSubmit(pin).then(() => setDigits(''));
  };

  return (
    <ThemeScope accentName={profile?.colour}>
      <Entrance style={styles.screen}>
        <ScreenFrame title="" onClose={closeSheet}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { flexDirection: isLandscape ? 'row' : 'column', paddingBottom: isPhone ? 0 : HEADER_HEIGHT },
            ]}
          >
            <View style={[styles.prompt, { gap: isPhone ? 6 : SPACING.md }]}>
              {profile ? (
                <ProfileAvatar profile={profile} size={avatarSize} />
              ) : (
                <IconDisc icon="lock" size={avatarSize} />
              )}
              <Text role="heading" variant="title" align="center" numberOfLines={1}>
                {profile?.name ?? 'Child lock'}
              </Text>
              <Text role="alert" aria-live="polite" color={isError ? 'attention' : 'muted'} align="center">
                {message}
              </Text>
              <PinDots filledCount={digits.length} />
              {children}
            </View>
            <Keypad
              keySize={keySize}
              disabled={disabled}
              onDigit={appendDigit}
              onDelete={() => setDigits(digits.length < PIN_LENGTH ? digits.slice(0, -1) : digits)}
            />
          </ScrollView>
        </ScreenFrame>
      </Entrance>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', rowGap: SPACING.xl, columnGap: 60 },
  prompt: { alignItems: 'center', width: 320 },
  dots: { flexDirection: 'row', gap: 20, paddingVertical: SPACING.md },
  dot: { width: 20, height: 20, borderWidth: 2, borderRadius: RADIUS.pill },
});
