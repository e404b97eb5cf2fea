import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import * as Calendar from 'expo-calendar';
import * as Contacts from 'expo-contacts';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import { Linking, Platform } from 'react-native';

import { HOME_PERMISSION } from './home/deviceHome';
import { musicPermission } from './music/musicSource';
import { NOTIFICATION_PERMISSION } from './notifications';
import { adaptExpoPermission, createFixedPermission, type PermissionAdapter } from './permissionAdapter';
import type { PermissionName } from '../lib/permissions/access';
import type { PermissionService } from '../services/system';

const PERMISSION_ADAPTERS: Record<PermissionName, PermissionAdapter> = {
  home: HOME_PERMISSION,
  microphone: adaptExpoPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  location: adaptExpoPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  music: musicPermission,
  calendar: adaptExpoPermission(Calendar.getCalendarPermissions, Calendar.requestCalendarPermissions),
  // On Android the app stores the lists itself.
  reminders:
    Platform.OS === 'ios'
      ? adaptExpoPermission(Calendar.getRemindersPermissions, Calendar.requestRemindersPermissions)
      : createFixedPermission('granted'),
  photos: adaptExpoPermission(
    () => MediaLibrary.getPermissionsAsync(false, ['photo']),
    () => MediaLibrary.requestPermissionsAsync(false, ['photo']),
  ),
  contacts: adaptExpoPermission(Contacts.getPermissionsAsync, Contacts.requestPermissionsAsync),
  notifications: NOTIFICATION_PERMISSION,
};

export const devicePermissions: PermissionService = {
  getStatus: (name) => PERMISSION_ADAPTERS[name].getStatus(),
  requestAccess: (name) => PERMISSION_ADAPTERS[name].requestAccess(),
  openSystemSettings: () => Linking.openSettings(),
};
