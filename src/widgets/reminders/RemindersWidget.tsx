import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { IconButton } from '../../components/IconButton';
import { ListFilterChoices } from '../../components/reminders/ListFilterChoices';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { ReminderSheet } from '../../components/reminders/ReminderSheet';
import { useReminderLists, useReminders } from '../../hooks/reminders/useReminders';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { AREA_ACCENTS } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { defineWidget, type WidgetOptionsProps, type WidgetProps } from '../defineWidget';
import { getListCapacity, WidgetList } from '../WidgetList';
import { WidgetNotice } from '../WidgetNotice';
import { WidgetPlaceholder } from '../WidgetPlaceholder';

const MIN_WIDE_ROW_WIDTH = 280;

/** A null `listId`, or that of a deleted list, shows every list. */
const configSchema = z.object({ listId: z.string().nullable().default(null) });

type RemindersConfig = z.infer<typeof configSchema>;

function RemindersWidget({ config, size }: WidgetProps<RemindersConfig>): ReactNode {
  const list = useReminderLists().data?.find(({ id }) => id === config.listId);
  const reminders = useReminders(list?.id ?? null);
  const openSheet = useOpenSheet();
  const { fontScale } = useTheme();
  const addReminder = (): void => openSheet(<ReminderSheet preferredListId={list?.id} />);

  if (!reminders.data) return <WidgetPlaceholder size={size} result={reminders} subject="reminders" />;
  if (reminders.data.length === 0)
    return (
      <WidgetNotice
        size={size}
        icon="check-all"
        title="All done"
        detail="Add reminder"
        onPress={addReminder}
      />
    );

  const isNarrow = size.width < MIN_WIDE_ROW_WIDTH * fontScale;
  const rowHeight = TOUCH_TARGET_SIZE * (isNarrow ? fontScale : 1);
  const capacity = getListCapacity(size, rowHeight);
  const countSuffix = !isNarrow && reminders.data.length > capacity ? ` · ${reminders.data.length}` : '';
  const addButton = (
    <IconButton
      icon="plus"
      label="Add reminder"
      variant="plain"
      feedback="dim"
      style={styles.addButton}
      onPress={addReminder}
    />
  );

  return (
    <WidgetList
      size={size}
      icon="format-list-checks"
      title={(list?.title ?? 'Reminders') + countSuffix}
      rowHeight={rowHeight}
      accessory={addButton}
    >
      {reminders.data.slice(0, capacity).map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} isNarrow={isNarrow} />
      ))}
    </WidgetList>
  );
}

function RemindersOptions({ config, onChange }: WidgetOptionsProps<RemindersConfig>): ReactNode {
  return <ListFilterChoices selectedId={config.listId} onSelect={(listId) => onChange({ listId })} />;
}

export const remindersWidget = defineWidget({
  title: 'Reminders',
  description: 'Tick things off and add more',
  icon: 'format-list-checks',
  accentName: AREA_ACCENTS.calendar,
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 4, h: 3 }, maximum: { w: 6, h: 8 } },
  targetPageId: 'calendar',
  configSchema,
  getRequiredPermission: () => 'reminders',
  Content: RemindersWidget,
  Options: RemindersOptions,
});

const styles = StyleSheet.create({ addButton: { margin: -13 } });
