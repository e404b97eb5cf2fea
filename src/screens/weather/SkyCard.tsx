import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import type { IconName } from '../../components/Icon';
import { SKY_CARD_COLOR } from '../../components/weather/weatherColors';
import { SPACING } from '../../theme/tokens';

interface SkyCardProps extends ViewProps {
  icon: IconName;
  title: string;
}

/** A titled card that darkens the sky behind it. */
export function SkyCard({ icon, title, style, children, ...props }: SkyCardProps): ReactNode {
  return (
    <Card style={[styles.card, style]} {...props}>
      <CardLabel icon={icon} title={title} color="text" />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, backgroundColor: SKY_CARD_COLOR } });
