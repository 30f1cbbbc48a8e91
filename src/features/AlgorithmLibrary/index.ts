export {AlgChoices} from './ui/AlgChoices';
export {CaseList} from './ui/CaseList';
export {OwnAlgForm} from './ui/OwnAlgForm';
export {StatusPicker} from './ui/StatusPicker';
