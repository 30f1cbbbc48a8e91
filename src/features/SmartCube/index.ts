export {Fragment as SmartCubeProvider} from 'react';
