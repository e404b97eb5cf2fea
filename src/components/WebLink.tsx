import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useShowToast } from '../hooks/ui/useShowToast';
import { useServices } from '../services/useServices';
import type { ColorRole } from '../theme/themes';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';

interface WebLinkProps {
  label: string;
  url: string;
  color?: ColorRole;
}

/** A credit or licence link that opens in the device's browser. */
export function WebLink({ label, url, color = 'muted' }: WebLinkProps): ReactNode {
  const { browser } = useServices();
  const showToast = useShowToast();
  const openLink = (): void =>
    void browser.openUrl(url).catch(() => showToast({ message: `Couldn’t open ${url}` }));
  return (
    <Touchable role="link" aria-label={label} style={styles.link} onPress={openLink}>
      <Text variant="detail" color={color} style={styles.label}>
        {label}
      </Text>
      <Icon name="open-in-new" size={15} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
  },
  label: { flexShrink: 1 },
});
