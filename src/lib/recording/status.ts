/** What the phone lets the app do with location. */
export type LocationAccess = {
  /** Restricted reads as denied, and "allow once" as while-using. */
  permission: 'undetermined' | 'denied' | 'while-using' | 'always';
  precise: boolean;
  servicesEnabled: boolean;
};
