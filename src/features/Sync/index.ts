export {Fragment as SyncProvider} from 'react';
