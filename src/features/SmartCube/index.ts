export {useCubeConnected} from './hooks/useCubeConnected';
export {SmartCubeCard} from './ui/SmartCubeCard';
export {SmartCubeInput} from './ui/SmartCubeInput';
export {SmartCubeProvider} from './ui/SmartCubeProvider';
