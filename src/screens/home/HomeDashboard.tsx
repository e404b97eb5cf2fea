import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineNotice } from './OfflineNotice';
import { RoomTabs } from './RoomTabs';
import { RoomView } from './RoomView';
import { useHeldValue } from './useHeldValue';
import { useHomeAccessories } from '../../hooks/home/useAccessories';
import { getRoomReasons, listRooms, sortByAttention } from '../../lib/home/attention';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function HomeDashboard({ homeId }: { homeId: string }): ReactNode {
  const { gap } = useScreenLayout();
  const [chosenRoom, setChosenRoom] = useState<string | null>(null);
  const accessoryIds = useHomeAccessories(homeId, (accessories, now) =>
    sortByAttention(accessories, now).map(({ id }) => id),
  );
  const rooms = useHomeAccessories(homeId, (accessories, now) =>
    listRooms(sortByAttention(accessories, now)),
  );
  // A reason changes the width of its tab, so it is held with the order.
  const roomReasons = useHomeAccessories(homeId, getRoomReasons);
  const { value: order, startTouch, endTouch } = useHeldValue({ accessoryIds, rooms, roomReasons });
  const room = rooms.find((candidate) => candidate === chosenRoom) ?? null;

  return (
    <View
      testID="home-dashboard"
      style={[styles.dashboard, { gap }]}
      onTouchStart={startTouch}
      onTouchEnd={({ nativeEvent }) => (nativeEvent.touches.length > 0 ? startTouch() : endTouch())}
      onTouchCancel={endTouch}
      onPointerUp={endTouch}
    >
      <RoomTabs
        rooms={order.rooms}
        roomReasons={order.roomReasons}
        selectedRoom={room}
        onSelect={setChosenRoom}
      />
      <RoomView
        homeId={homeId}
        room={room}
        orderedIds={order.accessoryIds}
        onScrollBeginDrag={startTouch}
        onScrollEndDrag={endTouch}
      />
      {/* Below the tiles, so that they stay in position when it appears. */}
      <OfflineNotice />
    </View>
  );
}

const styles = StyleSheet.create({ dashboard: { flex: 1 } });
