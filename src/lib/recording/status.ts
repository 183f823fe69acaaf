/** What the phone lets the app do with location. */
export type LocationAccess = {
  /** Restricted reads as denied, and "allow once" as while-using. */
  permission: 'undetermined' | 'denied' | 'while-using' | 'always';
  precise: boolean;
  servicesEnabled: boolean;
};

/** Nothing is recorded in these. `failed` means that the phone allows location but refused to start updates. */
const BLOCKED_STATUSES = ['services-off', 'not-asked', 'denied', 'failed'] as const;
export type BlockedStatus = (typeof BLOCKED_STATUSES)[number];
export type RecordingStatus = BlockedStatus | 'approximate' | 'while-using' | 'recording';

/** What the user is told. The gravest trouble wins, and mending it shows the next. */
export function statusOf({ permission, precise, servicesEnabled }: LocationAccess): RecordingStatus {
  if (!servicesEnabled) return 'services-off';
  if (permission === 'undetermined') return 'not-asked';
  if (permission === 'denied') return 'denied';
  if (!precise) return 'approximate';
  if (permission === 'while-using') return 'while-using';
  return 'recording';
}

export function isBlocked(status: RecordingStatus): status is BlockedStatus {
  return BLOCKED_STATUSES.some((blocked) => blocked === status);
}
