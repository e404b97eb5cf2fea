import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeSwitchButton } from './HomeSwitchButton';
import { Tabs, type Tab } from '../../components/Tabs';
import { SPACING } from '../../theme/tokens';

interface RoomTabsProps {
  rooms: readonly string[];
  roomReasons: ReadonlyMap<string, string>;
  /** Null selects every room. */
  selectedRoom: string | null;
  onSelect: (room: string | null) => void;
}

export function RoomTabs({ rooms, roomReasons, selectedRoom, onSelect }: RoomTabsProps): ReactNode {
  const roomTabs = rooms.map((room): Tab<string> => {
    const reason = roomReasons.get(room);
    return reason
      ? { value: room, label: `${room} · ${reason}`, icon: 'alert-circle', variant: 'destructive' }
      : { value: room, label: room };
  });
  return (
    <View style={styles.row}>
      <HomeSwitchButton />
      <View style={styles.tabs}>
        <Tabs
          tabs={[{ value: null, label: 'All rooms' }, ...roomTabs]}
          selectedValue={selectedRoom}
          onSelect={onSelect}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm }, tabs: { flex: 1 } });
