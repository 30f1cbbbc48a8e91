export {CubePlanning, type CubeInputProps} from './ui/CubePlanning';
