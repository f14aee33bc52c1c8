import type { IncidentKind } from '@traffic/core/api/incident';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { KIND_GLYPH_PATHS } from '../../ui/kind-glyphs';
import { Digits } from '../../ui/text';
import { CONTROL_SIZE, KIND_COLORS, RADIUS, SIGN_COLORS, SPACING } from '../../ui/theme';

export const PIN_WIDTH = CONTROL_SIZE.regular;
export const VEHICLE_ARROW_SIZE = 48;

const OUTLINE_COLOR = '#FFFFFF';
const PIN_PATH =
  'M9 7h26a4 4 0 0 1 4 4v26a4 4 0 0 1-4 4h-7l-6 8-6-8H9a4 4 0 0 1-4-4V11a4 4 0 0 1 4-4z';
const BADGE_PATH = 'M36.5 1 43 3.2v5c0 3.8-2.8 6.2-6.5 7.6C32.8 14.4 30 12 30 8.2v-5z';

/** The tip is at the middle of the bottom edge. */
export const Pin = memo(function Pin(props: { kind: IncidentKind; isOfficial: boolean }) {
  const { fill, glyph } = KIND_COLORS[props.kind];
  return (
    <Svg width={PIN_WIDTH} height={50}>
      <Path d={PIN_PATH} fill={fill} stroke={glyph} strokeWidth={1.5} strokeLinejoin="round" />
      <Path
        d={KIND_GLYPH_PATHS[props.kind]}
        fill={glyph}
        fillRule="evenodd"
        transform="translate(10 12)"
      />
      {props.isOfficial && (
        <>
          <Path d={BADGE_PATH} fill={SIGN_COLORS.ink} stroke={OUTLINE_COLOR} strokeWidth={1.2} />
          <Path
            d="m33.5 8 2.2 2.2 3.8-4"
            fill="none"
            stroke={SIGN_COLORS.amber}
            strokeWidth={1.8}
          />
        </>
      )}
    </Svg>
  );
});

export const Cluster = memo(function Cluster(props: { kind: IncidentKind; count: number }) {
  const { fill, glyph } = KIND_COLORS[props.kind];
  const cardStyle = [styles.card, { backgroundColor: fill, borderColor: glyph }];
  return (
    <View style={styles.cluster}>
      <View style={[cardStyle, styles.backCard]} />
      <View style={cardStyle}>
        <Digits size={17} maxFontSizeMultiplier={1} style={{ color: glyph }}>
          {props.count}
        </Digits>
      </View>
    </View>
  );
});

/** `rotation` is in degrees clockwise from the top of the screen. Null draws a dot. */
export function VehicleArrow({ rotation }: { rotation: number | null }): ReactNode {
  return (
    <View style={{ transform: [{ rotate: `${rotation ?? 0}deg` }] }}>
      <Svg width={VEHICLE_ARROW_SIZE} height={VEHICLE_ARROW_SIZE}>
        <Circle
          cx={24}
          cy={24}
          r={rotation === null ? 12 : 19}
          fill={SIGN_COLORS.ink}
          stroke={OUTLINE_COLOR}
          strokeWidth={2.5}
        />
        {rotation === null ? (
          <Circle cx={24} cy={24} r={6} fill={SIGN_COLORS.amber} />
        ) : (
          <Path d="M24 11l9.5 23-9.5-5-9.5 5z" fill={SIGN_COLORS.amber} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: { padding: 6 },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 32,
    height: 32,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  backCard: { position: 'absolute', top: 2, right: 2, left: 10 },
});
