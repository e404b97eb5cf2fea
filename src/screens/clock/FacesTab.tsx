import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTabSize } from './useTabSize';
import { Card } from '../../components/Card';
import { CLOCK_FACES, ClockFace } from '../../components/clock/ClockFace';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useScreenSettings, useUpdateScreenSettings } from '../../hooks/settings/useScreenSettings';
import { CLOCK_FACE_IDS, type ClockFaceId } from '../../lib/clock/identifiers';
import { divideLength, type Size } from '../../lib/geometry';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

function FaceOption({ faceId, size }: { faceId: ClockFaceId; size: Size }): ReactNode {
  const { colors } = useTheme();
  const isSelected = useScreenSettings().clockFaceId === faceId;
  const updateSettings = useUpdateScreenSettings();
  const { name } = CLOCK_FACES[faceId];
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => updateSettings({ clockFaceId: faceId })}
    >
      <Card aria-hidden style={[styles.option, size, isSelected ? { borderColor: colors.accent } : null]}>
        <ClockFace
          isCentered
          faceId={faceId}
          hasDate={false}
          size={{ width: size.width * 0.78, height: size.height * 0.56 }}
        />
        <View style={styles.name}>
          {isSelected ? <Icon name="check-circle" size={16} color="accent" /> : null}
          <Text variant="caption" color={isSelected ? 'accent' : 'muted'}>
            {name}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

export function FacesTab(): ReactNode {
  const { isLandscapePhone, isPhone, isLandscape, gap } = useScreenLayout();
  const { width, height } = useTabSize();
  const rowCount = isLandscape && !isPhone ? 1 : 2;
  const pickerWidth = isLandscapePhone ? divideLength(width, 2, gap) : width;
  const optionSize = {
    width: Math.floor(divideLength(pickerWidth, CLOCK_FACE_IDS.length / rowCount, gap)),
    height: isLandscapePhone ? divideLength(height, rowCount, gap) : height * (rowCount === 1 ? 0.23 : 0.18),
  };
  const previewHeight = isLandscapePhone ? height : height - rowCount * (optionSize.height + gap);

  return (
    <View style={{ height, gap, flexDirection: isLandscapePhone ? 'row' : 'column' }}>
      <View style={styles.preview}>
        <ClockFace isCentered hasDate size={{ width: pickerWidth * 0.88, height: previewHeight * 0.88 }} />
      </View>
      <View role="radiogroup" aria-label="Clock face" style={[styles.picker, { width: pickerWidth, gap }]}>
        {CLOCK_FACE_IDS.map((faceId) => (
          <FaceOption key={faceId} faceId={faceId} size={optionSize} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  picker: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { alignItems: 'center', justifyContent: 'space-evenly', padding: 0, borderRadius: RADIUS.tile },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
