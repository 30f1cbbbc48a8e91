/** Selects a user in the shape that the app reads. */
export const USER_COLUMNS = [
  'users.id',
  'users.email',
  'users.is_premium as isPremium',
] as const;
