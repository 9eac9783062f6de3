/** Wording that the server and the app both show. */
export const messages = {
  accountInactive: 'Your account is not active; contact your administrator',
  readOnlySection: 'You can only read this section',
  licenceExpired: 'The licence has expired, so changes cannot be saved',
  connectToSave: 'Connect to save changes',
  required: 'Fill in this field',
} as const;
