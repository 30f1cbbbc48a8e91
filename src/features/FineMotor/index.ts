export {FineMotor} from './ui/FineMotor';
