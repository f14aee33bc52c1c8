import type { IncidentKind } from '@traffic/core/api/incident';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { KIND_GLYPH_PATHS } from './kind-glyphs';
import { KIND_COLORS, RADIUS } from './theme';

const GLYPH_SIZE_RATIO = 0.74;

/** A kind's glyph in its filled square. It is decorative: show or speak the kind's name too. */
export function KindIcon({ kind, size = 36 }: { kind: IncidentKind; size?: number }): ReactNode {
  const { fill, glyph } = KIND_COLORS[kind];
  const glyphSize = Math.round((size * GLYPH_SIZE_RATIO) / 2) * 2;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
        backgroundColor: fill,
      }}
    >
      <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
        <Path d={KIND_GLYPH_PATHS[kind]} fill={glyph} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
