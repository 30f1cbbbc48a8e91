export {useAccountAction} from './hooks/useAccountAction';
export {AccountCard} from './ui/AccountCard';
export {SyncProvider} from './ui/SyncProvider';
