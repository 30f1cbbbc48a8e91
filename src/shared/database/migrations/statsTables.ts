/** Values derived from the solves. They never leave the device. */
export const STATS_TABLES = '';
