import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { routeTable } from './routes';

const Stack = createNativeStackNavigator();

export function RouteStack({ status }: { status: keyof typeof routeTable }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(routeTable[status]).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
