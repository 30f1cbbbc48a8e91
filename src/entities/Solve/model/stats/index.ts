import type {WriteHook} from '../../../../shared/database';

export const keepStats: WriteHook = (_tx, _ids, write) => write();
