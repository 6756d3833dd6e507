import { Column, Text } from '@expo/ui/jetpack-compose';
import type { CustomNotificationComponent } from 'expo-widgets';

import type { LiveActivityContent } from '@/services/bookings/ports';

/**
 * The ongoing notification. Babel turns this function into a string that a separate runtime
 * evaluates, so it can use only its parameters and the exports of `@expo/ui`.
 */
export const renderAndroidActivity: CustomNotificationComponent<LiveActivityContent> = (
  content,
  environment,
) => {
  'widget';
  const color = environment.colorScheme === 'dark' ? '#F3F1EA' : '#15202B';
  return {
    collapsed: (
      <Text color={color} maxLines={1} style={{ fontSize: 20, fontWeight: 'bold' }}>
        {content.timeText + '  ' + content.pickupText}
      </Text>
    ),
    expanded: (
      <Column>
        <Text color={color} style={{ fontSize: 34, fontWeight: 'bold' }}>
          {content.timeText}
        </Text>
        <Text color={color} maxLines={2} style={{ fontSize: 20, fontWeight: 'bold' }}>
          {content.pickupText}
        </Text>
        <Text color={color} maxLines={2} style={{ fontSize: 17 }}>
          {content.dropoffText}
        </Text>
      </Column>
    ),
  };
};
