import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Arc, ArcGauge } from '../../../components/ArcGauge';
import { Chip } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { useHomes } from '../../../hooks/home/useHomes';
import { useLocale } from '../../../hooks/settings/useLocale';
import { useTimeSelector } from '../../../hooks/time/useNow';
import type { TrackedAccessory } from '../../../lib/home/accessory';
import { clampNumber } from '../../../lib/math';
import { joinDetails } from '../../../lib/text';
import { SECOND_MS } from '../../../lib/time/durations';
import { formatShortTime } from '../../../lib/time/format';
import { useSession } from '../../../store/appState';
import {
  CAMERA_TIMEOUTS_MS,
  type CameraView,
  type CameraViewKind,
} from '../../../store/home/cameraPresenter';
import { DISC_COLORS, WHITE } from '../../../theme/palettes';
import { SPACING } from '../../../theme/tokens';
import { useScreenLayout } from '../../../theme/useScreenLayout';

const COUNTDOWN_SEC = CAMERA_TIMEOUTS_MS.doorbell / SECOND_MS;

const HEADINGS: Record<CameraViewKind, { icon: IconName; title?: string }> = {
  doorbell: { icon: 'bell-ring', title: 'Someone’s at the door' },
  motion: { icon: 'motion-sensor', title: 'Motion detected' },
  manual: { icon: 'cctv' },
};

/** Shows during the last minute before the view closes. */
function Countdown(): ReactNode {
  const closesAt = useStore(useSession().home.cameraPresenter.closesAt);
  const remainingSec = useTimeSelector(
    (now) => (closesAt === null ? COUNTDOWN_SEC : Math.floor((closesAt - now.getTime()) / SECOND_MS)),
    'second',
  );
  if (remainingSec > COUNTDOWN_SEC) return null;
  const shownSec = clampNumber(remainingSec, 0, COUNTDOWN_SEC);
  return (
    <View accessible role="timer" aria-label={`Closes in ${shownSec} seconds`}>
      <ArcGauge size={52} strokeWidth={4} arc={<Arc range={[0, shownSec / COUNTDOWN_SEC]} color={WHITE} />}>
        <Text size={17} weight="semibold" isTabular>
          {shownSec}
        </Text>
      </ArcGauge>
    </View>
  );
}

interface CameraHeaderProps {
  view: CameraView;
  accessory: TrackedAccessory | undefined;
  isLive: boolean;
}

export function CameraHeader({ view, accessory, isLive }: CameraHeaderProps): ReactNode {
  const { isPortraitPhone, isPhone } = useScreenLayout();
  const { homes = [] } = useHomes();
  const locale = useLocale();
  const { icon, title } = HEADINGS[view.kind];
  const homeName = homes.length > 1 ? homes.find(({ id }) => id === accessory?.homeId)?.name : undefined;
  const details = title
    ? [accessory?.name, formatShortTime(new Date(view.openedAt), locale)]
    : [accessory?.room === accessory?.name ? 'Camera' : accessory?.room];

  return (
    <View style={styles.header}>
      <View style={[styles.group, isPortraitPhone ? styles.fullRow : styles.fill]}>
        <IconDisc icon={icon} size={isPhone ? 48 : 60} fill="amber" />
        <View style={styles.fill}>
          <Text role="heading" variant="title" size={isPhone ? 24 : 32} numberOfLines={2}>
            {title ?? accessory?.name}
          </Text>
          <Text numberOfLines={1}>{joinDetails(homeName, ...details)}</Text>
        </View>
      </View>
      <View style={styles.group}>
        {isLive ? (
          <Chip icon="circle-medium" iconTint={DISC_COLORS.attention}>
            <Text weight="medium">Live</Text>
          </Chip>
        ) : null}
        <Countdown />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.md },
  group: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  fill: { flex: 1 },
  fullRow: { width: '100%' },
});
