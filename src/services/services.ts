import type { ComponentType } from 'react';

import type { Connection } from '@/db/connection';
import type { PickerMode, PickerValue } from '@/lib/pickerDate';
import type { Appearance, DeviceSettings } from '@/types';

import type { Clock } from './clock';
import type { CoachClient } from './coachClient';
import type { Connectivity } from './connectivity';
import type { Reminders } from './reminders';

export interface DateTimePickerProps {
  mode: PickerMode;
  title: string;
  value: PickerValue;
  onConfirm: (value: PickerValue) => void;
  onDismiss: () => void;
}

/** What differs between the phone, the browser preview and tests. Each entry passes its own. */
export interface Services {
  openDatabase: () => Promise<Connection>;
  reminders: Reminders;
  /** Null in a build without a coach server. */
  coachClient: CoachClient | null;
  clock: Clock;
  connectivity: Connectivity;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  shareText: (text: string) => Promise<void>;
  printHtml: (html: string) => Promise<void>;
  getDeviceSettings: () => DeviceSettings;
  subscribeToForeground: (listener: () => void) => () => void;
  /** Returns `timeoutMs`, lengthened for a parent who uses assistive technology. */
  getAccessibleTimeout: (timeoutMs: number) => Promise<number>;
  /** Has the screen reader speak `text` after what it is already saying. */
  announceText: (text: string) => void;
  /** Applies `appearance` to native controls, such as the keyboard and the pickers. */
  applyAppearance: (appearance: Appearance) => void;
  openNotificationSettings: () => Promise<void>;
  /** Null where reminders are punctual without a system setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
