import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IntervalSheet } from './IntervalSheet';
import { Button } from '../../components/Button';
import { AlbumSheet } from '../../components/photos/AlbumSheet';
import { useChildLockGuard } from '../../components/pin/usePinGuards';
import { useEditSelection } from '../../hooks/photos/useAlbums';
import { useScreenSettings } from '../../hooks/settings/useScreenSettings';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import type { Album } from '../../lib/photos/photo';
import { formatSlideInterval } from '../../lib/photos/photoText';
import { SPACING } from '../../theme/tokens';

function EditSelectionButton(): ReactNode {
  const editSelection = useEditSelection();
  const requireChildLock = useChildLockGuard();
  return (
    <Button icon="image-plus" label="Allow more photos" onPress={() => requireChildLock(editSelection)} />
  );
}

export function AlbumToolbar({ albums, isLimited }: { albums: Album[]; isLimited: boolean }): ReactNode {
  const { albumId, slideSec } = useScreenSettings();
  const openSheet = useOpenSheet();
  const requireChildLock = useChildLockGuard();
  const chosenAlbum = albums.find(({ id }) => id === albumId);
  return (
    <View style={styles.toolbar}>
      <Button
        icon="image-frame"
        variant="tinted"
        label={chosenAlbum ? `On display: ${chosenAlbum.title}` : 'Choose an album to display'}
        onPress={() => requireChildLock(() => openSheet(<AlbumSheet />))}
      />
      <Button
        icon="timer-outline"
        label={formatSlideInterval(slideSec)}
        aria-label={`Every ${formatSlideInterval(slideSec)}`}
        onPress={() => openSheet(<IntervalSheet />)}
      />
      {isLimited ? <EditSelectionButton /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
