import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityComponent } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LiveActivityContent } from '@/services/bookings/ports';

/**
 * The lock screen banner and the Dynamic Island. Babel turns this function into a string that the
 * widget extension evaluates, so it can use only its parameters and the exports of `@expo/ui`.
 */
export const renderIosActivity: LiveActivityComponent<LiveActivityContent> = (
  content,
  environment,
) => {
  'widget';
  // The dark palette in both schemes, since the Dynamic Island is always black.
  const colors = { card: '#171F29', ink: '#F3F1EA', quiet: '#A3AFBC', accent: '#FFC933' };
  const bannerModifiers = [padding({ all: 16 }), activityBackgroundTint(colors.card)];
  const icon = <Image systemName="car.fill" color={colors.accent} />;
  const renderLine = (text: string, size: number, color: string): ReactElement => (
    <Text modifiers={[font({ size, weight: 'semibold' }), foregroundStyle(color), lineLimit(1)]}>
      {text}
    </Text>
  );

  if (environment.isStale) {
    const finished = renderLine(content.finishedText, 17, colors.quiet);
    return {
      banner: (
        <HStack modifiers={bannerModifiers}>
          {icon}
          {finished}
          <Spacer />
        </HStack>
      ),
      compactLeading: icon,
      minimal: icon,
      expandedBottom: finished,
    };
  }

  // A timer takes all the width on offer unless a frame limits it.
  const renderCountdown = (size: number): ReactElement => (
    <Text
      timerInterval={{ lower: new Date(content.startMs), upper: new Date(content.pickupMs) }}
      countsDown
      modifiers={[
        font({ size, weight: 'semibold' }),
        monospacedDigit(),
        foregroundStyle(colors.accent),
        multilineTextAlignment('trailing'),
        frame({ width: size * 4.2, alignment: 'trailing' }),
      ]}
    />
  );
  const route = (
    <VStack alignment="leading" spacing={2}>
      {renderLine(content.pickupText, 20, colors.ink)}
      {renderLine(content.dropoffText, 17, colors.quiet)}
    </VStack>
  );

  return {
    banner: (
      <VStack alignment="leading" spacing={2} modifiers={bannerModifiers}>
        {renderLine(content.title, 14, colors.quiet)}
        <HStack>
          {renderLine(content.timeText, 34, colors.ink)}
          <Spacer />
          {renderCountdown(28)}
        </HStack>
        {route}
      </VStack>
    ),
    compactLeading: renderLine(content.timeText, 14, colors.ink),
    compactTrailing: renderCountdown(14),
    minimal: icon,
    expandedLeading: renderLine(content.timeText, 28, colors.ink),
    expandedTrailing: renderCountdown(20),
    expandedBottom: route,
  };
};
