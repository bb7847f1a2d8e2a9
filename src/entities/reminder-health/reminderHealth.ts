import type { PermissionStatus, PowerStatus } from '@/shared/platform';
import type { IconName } from '@/shared/theme';

export interface ReminderHealth {
  /** Null until first read. */
  permissions: PermissionStatus | null;
  /** Null until the UI starts; background runs do not read it. */
  power: PowerStatus | null;
  hasSchedulingFailed: boolean;
  /** Null when no test reminder is pending. */
  testReminderAtMs: number | null;
}

/** In order of severity. */
const HEALTH_PROBLEMS = [
  'notifications',
  'channel',
  'scheduling',
  'exactAlarms',
  'battery',
] as const;
export type HealthProblem = (typeof HEALTH_PROBLEMS)[number];

const HEALTH_CHECKS = ['notifications', 'exactAlarms', 'battery'] as const;
export type HealthCheck = (typeof HEALTH_CHECKS)[number];

export const HEALTH_PROBLEM_ICONS: Record<HealthProblem, IconName> = {
  notifications: 'bell-off',
  channel: 'bell-off',
  scheduling: 'warning-diamond',
  exactAlarms: 'alarm-clock',
  battery: 'battery-low',
};

export function canShowNotifications({ permissions }: ReminderHealth): boolean {
  return permissions !== null && permissions.notificationsAllowed && !permissions.channelBlocked;
}

/** Returns the current problems, most severe first. */
export function listHealthProblems({
  permissions,
  power,
  hasSchedulingFailed,
}: ReminderHealth): HealthProblem[] {
  const isPresent: Record<HealthProblem, boolean> = {
    notifications: permissions?.notificationsAllowed === false,
    channel: permissions?.notificationsAllowed === true && permissions.channelBlocked,
    scheduling: hasSchedulingFailed,
    exactAlarms: permissions?.exactAlarmsAllowed === false,
    battery: power?.batteryOptimized === true,
  };
  return HEALTH_PROBLEMS.filter(problem => isPresent[problem]);
}

/** A check that the platform lacks is neither passed nor a problem. */
export function listPassedChecks(health: ReminderHealth): HealthCheck[] {
  const hasPassed: Record<HealthCheck, boolean> = {
    notifications: canShowNotifications(health),
    exactAlarms: health.permissions?.exactAlarmsAllowed === true,
    battery: health.power?.batteryOptimized === false,
  };
  return HEALTH_CHECKS.filter(check => hasPassed[check]);
}
