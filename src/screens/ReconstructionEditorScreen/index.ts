export {ReconstructionEditorScreen} from './ReconstructionEditorScreen';
