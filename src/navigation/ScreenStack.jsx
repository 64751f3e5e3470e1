import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

/** `screens` maps route names to components; the first is the initial route. Screens draw their own headers. */
export default function ScreenStack({ screens }) {
  const shouldReduceMotion = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: styles.card, animation: shouldReduceMotion ? 'none' : undefined }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
