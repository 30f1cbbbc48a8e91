export {api, fromRuntime, tableTags} from './api';
export {RuntimeContext, useRuntime, useServices, type Runtime} from './runtime';
export {localValueApi, useLocalValue} from './useLocalValue';
export {useWrite} from './useWrite';
