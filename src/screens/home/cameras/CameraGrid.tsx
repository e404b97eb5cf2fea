import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { CameraTile } from './CameraTile';
import { divideLength, fitTiles, type Size } from '../../../lib/geometry';
import { useScreenLayout } from '../../../theme/useScreenLayout';

const MIN_TILE_HEIGHT = 110;
const MIN_FULL_CAPTION_WIDTH = 240;
/** How much of the next column shows when the grid scrolls. */
const OVERFLOW_WIDTH = 44;

export function CameraGrid({ cameraIds, width, height }: Size & { cameraIds: readonly string[] }): ReactNode {
  const { gap, isPhone } = useScreenLayout();
  const minTileSize = { width: isPhone ? 160 : 210, height: MIN_TILE_HEIGHT };
  const { columnCount, rowCount } = fitTiles(cameraIds.length, { width, height }, minTileSize, gap);
  const columns = Array.from({ length: Math.ceil(cameraIds.length / rowCount) }, (_, index) =>
    cameraIds.slice(index * rowCount, (index + 1) * rowCount),
  );
  const isScrollable = columns.length > columnCount;
  const columnWidth = isScrollable
    ? divideLength(width - OVERFLOW_WIDTH, columnCount, gap)
    : divideLength(width, columns.length, gap);

  return (
    <FlatList
      horizontal
      nestedScrollEnabled
      scrollEnabled={isScrollable}
      showsHorizontalScrollIndicator={false}
      data={columns}
      keyExtractor={(column) => column.join()}
      initialNumToRender={columnCount + 1}
      windowSize={2}
      style={{ width, height, flexGrow: 0 }}
      renderItem={({ item: column, index }) => (
        <View style={{ width: columnWidth, height, gap, marginLeft: index > 0 ? gap : 0 }}>
          {column.map((cameraId) => (
            <CameraTile
              key={cameraId}
              accessoryId={cameraId}
              isCompact={columnWidth < MIN_FULL_CAPTION_WIDTH}
            />
          ))}
        </View>
      )}
    />
  );
}
