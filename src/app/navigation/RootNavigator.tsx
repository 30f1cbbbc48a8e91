import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ONBOARDED} from '../../entities/Settings/model';
import {AlgorithmCaseScreen} from '../../screens/AlgorithmCaseScreen';
import {CasePredictorScreen} from '../../screens/CasePredictorScreen';
import {CrossSolverScreen} from '../../screens/CrossSolverScreen';
import {DevicesScreen} from '../../screens/DevicesScreen';
import {OnboardingScreen} from '../../screens/OnboardingScreen';
import {PersonalBestsScreen} from '../../screens/PersonalBestsScreen';
import {ReconstructionEditorScreen} from '../../screens/ReconstructionEditorScreen';
import {ScopeScreen} from '../../screens/ScopeScreen';
import {SettingsScreen} from '../../screens/SettingsScreen';
import {SignInScreen} from '../../screens/SignInScreen';
import {SolveDetailScreen} from '../../screens/SolveDetailScreen';
import {SourcesScreen} from '../../screens/SourcesScreen';
import {TaskScreen} from '../../screens/TaskScreen';
import {ChallengeAttemptScreen} from '../../screens/TimerScreen';
import {TrainerScreen} from '../../screens/TrainerScreen';
import {useLocalValue, useRuntime} from '../../shared/api';
import type {StackRoutes} from '../../shared/navigation';
import {BackButton} from './HeaderButtons';
import {TabNavigator} from './TabNavigator';
import {useNavigationLook} from './useNavigationLook';

const Stack = createNativeStackNavigator<StackRoutes>();
const DOCUMENT_TITLE = {enabled: false};
const backButton = (): ReactElement => <BackButton />;

/** `getComponent` leaves a screen's code unloaded until it is first opened. */
export function RootNavigator(): ReactElement {
  const {t} = useTranslation();
  const {theme, header} = useNavigationLook();
  const [onboarded] = useLocalValue(ONBOARDED);
  const isNewHere = useRuntime().profileId === null && !onboarded;

  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        initialRouteName={isNewHere ? 'Onboarding' : 'Tabs'}
        screenOptions={({route}) => ({
          ...header,
          title: t(`titles.${route.name}`),
          headerLeft: backButton,
        })}>
        <Stack.Group screenOptions={{headerShown: false}}>
          <Stack.Screen
            name="Onboarding"
            getComponent={() => OnboardingScreen}
          />
          <Stack.Screen name="Tabs" component={TabNavigator} />
        </Stack.Group>
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        <Stack.Screen name="Devices" getComponent={() => DevicesScreen} />
        <Stack.Screen
          name="SolveDetail"
          getComponent={() => SolveDetailScreen}
        />
        <Stack.Screen
          name="ReconstructionEditor"
          getComponent={() => ReconstructionEditorScreen}
        />
        <Stack.Screen
          name="PersonalBests"
          getComponent={() => PersonalBestsScreen}
        />
        <Stack.Screen
          name="ChallengeAttempt"
          getComponent={() => ChallengeAttemptScreen}
        />
        <Stack.Screen
          name="AlgorithmCase"
          getComponent={() => AlgorithmCaseScreen}
        />
        <Stack.Screen name="Trainer" getComponent={() => TrainerScreen} />
        <Stack.Screen
          name="CrossSolver"
          getComponent={() => CrossSolverScreen}
        />
        <Stack.Screen
          name="CasePredictor"
          getComponent={() => CasePredictorScreen}
        />
        <Stack.Screen name="Task" getComponent={() => TaskScreen} />
        <Stack.Screen name="Scope" getComponent={() => ScopeScreen} />
        <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
