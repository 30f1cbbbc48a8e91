import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {selectTimerBusy} from '../../entities/Timer';
import {SessionPicker} from '../../features/Sessions';
import {AlgorithmsScreen} from '../../screens/AlgorithmsScreen';
import {ChallengeScreen} from '../../screens/ChallengeScreen';
import {HistoryScreen} from '../../screens/HistoryScreen';
import {PerformanceScreen} from '../../screens/PerformanceScreen';
import {TimerScreen} from '../../screens/TimerScreen';
import type {TabRoutes} from '../../shared/navigation';
import {Icon, useTheme, type IconName} from '../../shared/ui';
import {SettingsButton} from './HeaderButtons';
import {useStyles} from './styles';
import {useNavigationLook} from './useNavigationLook';

const Tabs = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 56;

const ICONS: Record<keyof TabRoutes, [chosen: IconName, other: IconName]> = {
  Timer: ['timer', 'timer-outline'],
  History: ['chart-box', 'chart-box-outline'],
  Challenge: ['calendar-check', 'calendar-check-outline'],
  Algorithms: ['view-grid', 'view-grid-outline'],
  Performance: ['puzzle', 'puzzle-outline'],
};

const sessionTitle = (): ReactElement => <SessionPicker />;

function buttonsOf(name: keyof TabRoutes): BottomTabNavigationOptions {
  const [chosen, other] = ICONS[name];
  return {
    headerRight: () => <SettingsButton />,
    tabBarButtonTestID: `tab-${name}`,
    tabBarIcon: ({focused}) =>
      focused ? <Icon name={chosen} tone="primary" /> : <Icon name={other} />,
  };
}

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {header} = useNavigationLook();
  const {bottom} = useSafeAreaInsets();
  const busy = useSelector(selectTimerBusy);

  return (
    <Tabs.Navigator
      screenOptions={({route}) => ({
        ...header,
        ...buttonsOf(route.name),
        title: t(`titles.${route.name}`),
        headerShown: !busy,
        tabBarLabel: t(`tabs.${route.name}`),
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.tabLabel,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: busy ? styles.hidden : {height: BAR_HEIGHT + bottom},
      })}>
      <Tabs.Screen
        name="Timer"
        getComponent={() => TimerScreen}
        options={{headerTitle: sessionTitle}}
      />
      <Tabs.Screen name="History" getComponent={() => HistoryScreen} />
      <Tabs.Screen name="Challenge" getComponent={() => ChallengeScreen} />
      <Tabs.Screen name="Algorithms" getComponent={() => AlgorithmsScreen} />
      <Tabs.Screen name="Performance" getComponent={() => PerformanceScreen} />
    </Tabs.Navigator>
  );
}
