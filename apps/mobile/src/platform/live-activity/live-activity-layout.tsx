import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  resizable,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { LiveActivityView } from './live-activity-presenter';

export interface LiveActivityProps extends LiveActivityView {
  colors: Record<'panel' | 'amber' | 'panelText' | 'panelSecondaryText', string>;
}

/**
 * Babel serializes this function for the widget extension, where only the names imported from
 * `@expo/ui` exist: it cannot use anything else from module scope. The kind icons and the font are
 * resources of the extension, which `config/with-live-activity-resources.ts` adds.
 */
export function renderLiveActivity(
  props: LiveActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { colors } = props;
  // Past its stale date the app has stopped, and the last distance would be wrong.
  const { status, kind, title, subtitle, distance } = environment.isStale
    ? {
        status: 'stale' as const,
        kind: null,
        title: props.expiredTitle,
        subtitle: props.expiredSubtitle,
        distance: null,
      }
    : props;

  const statusSymbols = {
    alert: 'exclamationmark.triangle.fill',
    clear: 'road.lanes',
    waiting: 'location.viewfinder',
    stale: 'antenna.radiowaves.left.and.right.slash',
  } as const;

  const renderIcon = (size: number) => {
    const modifiers = [frame({ width: size, height: size }), accessibilityLabel(title)];
    if (kind) return <Image assetName={kind} modifiers={[resizable(), ...modifiers]} />;
    return (
      <Image
        systemName={statusSymbols[status]}
        color={status === 'stale' ? colors.amber : colors.panelSecondaryText}
        size={size * 0.7}
        modifiers={modifiers}
      />
    );
  };

  const renderText = (text: string, size: number, color: string) => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  const renderDistance = (size: number) =>
    distance && (
      <HStack alignment="firstTextBaseline" spacing={2} modifiers={[layoutPriority(1)]}>
        <Text
          modifiers={[
            font({ family: 'ChakraPetch-SemiBold', size }),
            monospacedDigit(),
            foregroundStyle(colors.amber),
            lineLimit(1),
            minimumScaleFactor(0.7),
          ]}
        >
          {distance.value}
        </Text>
        {renderText(distance.unit, Math.max(10, size * 0.36), colors.amber)}
      </HStack>
    );

  const renderDescription = (titleSize: number) => (
    <VStack alignment="leading" spacing={2}>
      {renderText(title, titleSize, status === 'stale' ? colors.amber : colors.panelText)}
      {subtitle ? renderText(subtitle, titleSize * 0.75, colors.panelSecondaryText) : null}
    </VStack>
  );

  return {
    banner: (
      <HStack spacing={12} modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.panel)]}>
        {renderIcon(52)}
        {renderDescription(22)}
        <Spacer minLength={0} />
        {renderDistance(48)}
      </HStack>
    ),
    // CarPlay and Apple Watch.
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[padding({ all: 8 }), activityBackgroundTint(colors.panel)]}
      >
        <HStack spacing={8}>
          {renderIcon(30)}
          {renderDistance(30) || renderText(title, 16, colors.panelText)}
          <Spacer minLength={0} />
        </HStack>
        {renderText(subtitle, 14, colors.panelSecondaryText)}
      </VStack>
    ),
    compactLeading: renderIcon(22),
    compactTrailing: renderDistance(17) || (kind && renderText(title, 13, colors.amber)),
    minimal: renderIcon(22),
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{renderIcon(44)}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{renderDistance(36)}</HStack>,
    expandedBottom: (
      <HStack modifiers={[padding({ horizontal: 8 })]}>
        {renderDescription(20)}
        <Spacer minLength={0} />
      </HStack>
    ),
  };
}
