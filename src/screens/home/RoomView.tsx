import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { AccessoryTile } from './AccessoryTile';
import { CameraGrid } from './cameras/CameraGrid';
import { SceneRow } from './SceneRow';
import { ThermostatCard } from './thermostat/ThermostatCard';
import { useHomeAccessories } from '../../hooks/home/useAccessories';
import { countFittingItems, divideLength } from '../../lib/geometry';
import type { Accessory } from '../../lib/home/accessory';
import { findThermostat } from '../../lib/home/climate';
import { useTheme } from '../../theme/ThemeProvider';
import { useScreenLayout } from '../../theme/useScreenLayout';

const DIMENSIONS = {
  phone: { minTileWidth: 150, tileHeight: 124, thermostatWidth: 362, topRowHeight: 206 },
  tablet: { minTileWidth: 230, tileHeight: 142, thermostatWidth: 440, topRowHeight: 270 },
};
const STACKED_CAMERA_HEIGHT = 124;
const MIN_COLUMN_COUNT = 2;

interface RoomViewProps extends Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag'> {
  homeId: string;
  /** Null shows every room. */
  room: string | null;
  /** Every accessory of the home, in display order. */
  orderedIds: readonly string[];
}

function listIdsInRoom(accessories: readonly Accessory[], room: string | null): string[] {
  return accessories.filter((accessory) => room === null || accessory.room === room).map(({ id }) => id);
}

/** The thermostat and cameras stay above the scrolling tiles. A phone has no height for that, so they lead its list. */
export function RoomView({ homeId, room, orderedIds, ...scrollProps }: RoomViewProps): ReactNode {
  const { fontScale } = useTheme();
  const { isPortraitPhone, isPhone, gap, pageSize } = useScreenLayout();
  const thermostatId = useHomeAccessories(homeId, (accessories) => findThermostat(accessories, room)?.id);
  const cameraIds = useHomeAccessories(homeId, (accessories) =>
    listIdsInRoom(
      accessories.filter(({ camera }) => camera),
      room,
    ),
  );
  const roomIds = useHomeAccessories(homeId, (accessories) => new Set(listIdsInRoom(accessories, room)));
  const tileIds = orderedIds.filter(
    (id) => roomIds.has(id) && id !== thermostatId && !cameraIds.includes(id),
  );

  const { minTileWidth, tileHeight, thermostatWidth, topRowHeight } =
    DIMENSIONS[isPhone ? 'phone' : 'tablet'];
  const { width } = pageSize;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    countFittingItems(width, minTileWidth * (isPhone ? fontScale : 1), gap),
  );
  const isRowShared = !isPortraitPhone && thermostatId !== undefined && cameraIds.length > 0;

  const thermostat = thermostatId ? (
    <ThermostatCard
      accessoryId={thermostatId}
      width={isRowShared ? thermostatWidth : width}
      height={topRowHeight}
    />
  ) : null;
  const cameras =
    cameraIds.length > 0 ? (
      <CameraGrid
        cameraIds={cameraIds}
        width={isRowShared ? width - thermostatWidth - gap : width}
        height={isPortraitPhone ? STACKED_CAMERA_HEIGHT : topRowHeight}
      />
    ) : null;
  const topRow =
    (thermostat ?? cameras) ? (
      <View style={[styles.topRow, { gap }]}>
        {thermostat}
        {cameras}
      </View>
    ) : null;
  const phoneTopRow = isPortraitPhone ? thermostat : topRow;

  return (
    <>
      {isPhone ? null : topRow}
      <FlatList
        key={`${columnCount}/${room ?? ''}`}
        data={tileIds}
        keyExtractor={(id) => id}
        numColumns={columnCount}
        initialNumToRender={countFittingItems(pageSize.height - topRowHeight, tileHeight, gap)}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        columnWrapperStyle={{ gap, marginTop: gap }}
        ListHeaderComponent={
          <View style={{ gap }}>
            {isPhone ? phoneTopRow : null}
            <SceneRow />
            {isPortraitPhone ? cameras : null}
          </View>
        }
        renderItem={({ item }) => (
          <AccessoryTile
            accessoryId={item}
            width={divideLength(width, columnCount, gap)}
            minHeight={tileHeight}
            hasRoomLabel={room === null}
          />
        )}
        {...scrollProps}
      />
    </>
  );
}

const styles = StyleSheet.create({ topRow: { flexDirection: 'row' } });
