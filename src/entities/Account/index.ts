export {useAccount} from './hooks/useAccount';
export {useIsPremium, useSaveEntitlement} from './hooks/usePremium';
export {useServerCalls} from './hooks/useServerCalls';
