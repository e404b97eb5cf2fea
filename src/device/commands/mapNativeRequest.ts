import type { NativeRequest } from '../../../modules/command-bridge';
import { buildCommandLink } from '../../lib/commands/commandLink';
import { WEEKDAY_WORDS } from '../../lib/commands/repeatDays';
import type { CommandRequest } from '../../services/commands';

type RequestParameters = NativeRequest['parameters'];

function buildTimerLink({ seconds, label = '' }: RequestParameters): string {
  return seconds
    ? buildCommandLink('timer', { seconds, label })
    : buildCommandLink('page', { name: 'timers' });
}

/** `days` holds `java.util.Calendar` day numbers, in which 1 is Sunday. */
function buildAlarmLink({ hour, minutes = '0', days = '', label = '' }: RequestParameters): string {
  if (!hour) return buildCommandLink('page', { name: 'alarms' });
  const dayNames = days.split(',').map((day) => WEEKDAY_WORDS[Number(day) - 1] ?? day);
  return buildCommandLink('alarm', {
    time: `${hour}:${minutes.padStart(2, '0')}`,
    days: dayNames.join(),
    label,
  });
}

/** Any app can send an intent, so each has the origin `link`. Null for an intent that is not a command. */
export function mapAndroidIntent({ action, parameters }: NativeRequest): CommandRequest | null {
  switch (action) {
    case 'android.intent.action.SET_TIMER':
      return { link: buildTimerLink(parameters), origin: 'link' };
    case 'android.intent.action.SET_ALARM':
      return { link: buildAlarmLink(parameters), origin: 'link' };
    default:
      return mapOpenedUrl(parameters.url);
  }
}

export function mapAppIntent({ action, parameters }: NativeRequest): CommandRequest {
  return { link: buildCommandLink(action, parameters), origin: 'user' };
}

/** Null for another scheme, and for a bare `sconce://`, which only opens the app. */
export function mapOpenedUrl(url: string | null | undefined): CommandRequest | null {
  return url && /^sconce:\/*[^/]/i.test(url) ? { link: url, origin: 'link' } : null;
}
