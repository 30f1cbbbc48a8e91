export {BackupCard} from './ui/BackupCard';
