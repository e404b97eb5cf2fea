import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { ItemLabel } from '../../components/ItemLabel';
import { ProfileAvatar } from '../../components/profiles/ProfileAvatar';
import { Text } from '../../components/Text';
import { useBirthdays } from '../../hooks/calendar/useBirthdays';
import { useLocale } from '../../hooks/settings/useLocale';
import { useToday } from '../../hooks/time/useToday';
import { ACCENT_NAMES } from '../../lib/appearance/appearance';
import { listUpcomingBirthdays, type NextBirthday } from '../../lib/birthdays/birthday';
import { getDayStart } from '../../lib/time/calendarDate';
import { formatDate, formatRelativeDay, type TimeFormat } from '../../lib/time/format';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { defineWidget, type WidgetProps } from '../defineWidget';
import { getListCapacity, WidgetList } from '../WidgetList';
import { WidgetNotice } from '../WidgetNotice';
import { WidgetPlaceholder } from '../WidgetPlaceholder';

const MIN_LIST_SIDE = 220;

/** Returns "80 on Sunday", "7 tomorrow", or just the day if the age is unknown. */
function describeBirthday({ date, age }: NextBirthday, today: Date, format: TimeFormat): string {
  const dayCount = differenceInCalendarDays(date, today);
  const day =
    dayCount > 1 && dayCount < 7
      ? formatDate(date, 'weekday', format)
      : formatRelativeDay(date, today, format);
  if (age === null) return day;
  return dayCount > 1 ? `${age} on ${day}` : `${age} ${day.toLowerCase()}`;
}

function BirthdaysWidget({ size }: WidgetProps): ReactNode {
  const result = useBirthdays();
  const locale = useLocale();
  const { fontScale } = useTheme();
  const today = getDayStart(useToday());
  if (!result.data) return <WidgetPlaceholder size={size} result={result} subject="contacts" />;

  const rowHeight = 50 * fontScale;
  const birthdays = listUpcomingBirthdays(result.data, today, getListCapacity(size, rowHeight));
  const [next, following] = birthdays;
  if (!next)
    return (
      <WidgetNotice size={size} icon="cake-variant" title="No birthdays" detail="Add them in your contacts" />
    );

  const sharesDay = following?.date.getTime() === next.date.getTime();
  if (Math.max(size.width, size.height) < MIN_LIST_SIDE && !sharesDay) {
    return (
      <Card style={[styles.single, size]}>
        <CardLabel icon="cake-variant" title="Birthday" />
        <View>
          <Text variant="heading" numberOfLines={fontScale > 1.1 ? 1 : 2}>
            {next.name}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={1}>
            {describeBirthday(next, today, locale)}
          </Text>
        </View>
      </Card>
    );
  }

  return (
    <WidgetList size={size} icon="cake-variant" title="Birthdays" rowHeight={rowHeight}>
      {birthdays.map((birthday) => (
        <View key={birthday.id} style={styles.row}>
          {size.width < MIN_LIST_SIDE ? null : (
            <ProfileAvatar
              profile={{
                name: birthday.name,
                kind: 'personal',
                colour: ACCENT_NAMES[birthday.day % ACCENT_NAMES.length] ?? 'pink',
              }}
              size={38}
            />
          )}
          <ItemLabel
            title={birthday.name}
            detail={describeBirthday(birthday, today, locale)}
            style={styles.text}
          />
        </View>
      ))}
    </WidgetList>
  );
}

export const birthdaysWidget = defineWidget({
  title: 'Birthdays',
  description: 'Whose is coming up',
  icon: 'cake-variant',
  accentName: 'pink',
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 2, h: 2 }, maximum: { w: 4, h: 5 } },
  targetPageId: null,
  configSchema: z.object({}),
  getRequiredPermission: () => 'contacts',
  Content: BirthdaysWidget,
});

const styles = StyleSheet.create({
  single: { justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
