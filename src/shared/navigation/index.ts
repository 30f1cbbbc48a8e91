export type {ScreenProps, StackRoutes, TabRoutes} from './routes';
