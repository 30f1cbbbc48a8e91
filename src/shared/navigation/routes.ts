import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  Timer: undefined;
  History: undefined;
  Challenge: undefined;
  Algorithms: undefined;
  Performance: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: {purchasesFirst: boolean} | undefined;
  SignIn: undefined;
  Devices: undefined;
  SolveDetail: {solveId: string};
  ReconstructionEditor: {solveId: string};
  PersonalBests: undefined;
  ChallengeAttempt: {date: string; scramble: string};
  AlgorithmCase: {caseId: string};
  Trainer: undefined;
  CrossSolver: {scramble?: string} | undefined;
  CasePredictor: {scramble?: string; crossMoves?: string} | undefined;
  Task: {task: 'tol' | 'angle' | 'memory' | 'motor' | 'cubeplan'};
  Scope: undefined;
  Sources: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
