/** The cards' decorative pictures. Their text is part of the drawing, and does not scale. */
import type { IncidentKind } from '@traffic/core/api/incident';
import { formatDistance } from '@traffic/core/incidents/distance-text';
import { KIND_LABELS, localizeName } from '@traffic/core/incidents/vocabulary';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text, TSpan } from 'react-native-svg';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { KIND_GLYPH_PATHS } from '../../ui/kind-glyphs';
import { DIGITS_FONT_FAMILY, KIND_COLORS, SIGN_COLORS, useTheme } from '../../ui/theme';
import { translations } from './translations';

const SYSTEM_FONT = { fontFamily: Platform.select({ web: 'sans-serif' }), fontWeight: '700' };

/** Takes the space that the card's text leaves. */
function Picture({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width="100%" height="100%" viewBox="0 0 320 220" style={StyleSheet.absoluteFill}>
        {children}
      </Svg>
    </View>
  );
}

function KindSquare(props: { kind: IncidentKind; x: number; y: number; size: number }): ReactNode {
  const { fill, glyph } = KIND_COLORS[props.kind];
  return (
    <G transform={`translate(${props.x} ${props.y}) scale(${props.size / 32})`}>
      <Rect width={32} height={32} rx={4} fill={fill} />
      <Path
        transform="translate(4 4)"
        d={KIND_GLYPH_PATHS[props.kind]}
        fill={glyph}
        fillRule="evenodd"
      />
    </G>
  );
}

function Distance(props: { distanceM: number; x: number; y: number; size: number }): ReactNode {
  const { distanceM, x, y, size } = props;
  const { value, unit } = formatDistance(distanceM, { language: useLanguage(), units: 'metric' });
  return (
    <Text x={x} y={y} textAnchor="end" fill={SIGN_COLORS.amber}>
      <TSpan fontFamily={DIGITS_FONT_FAMILY} fontSize={size}>
        {value}
      </TSpan>
      <TSpan {...SYSTEM_FONT} dx={3} fontSize={Math.max(11, size * 0.38)}>
        {unit}
      </TSpan>
    </Text>
  );
}

/** A variable message sign on a gantry over a freeway. */
export function GantryPicture(): ReactNode {
  const { colors } = useTheme();
  const t = useTranslations(translations);
  return (
    <Picture>
      <Path d="M142 116h36l122 104H20z" fill={colors.neutralFill} />
      <Path
        d="M154 116l-42 104M166 116l42 104"
        stroke={colors.background}
        strokeWidth={3}
        strokeDasharray="8 8 16 14 30 20"
      />
      <Path
        d="M10 220V40h300v180M10 72h300M10 72l14-32M310 72l-14-32"
        stroke={colors.outline}
        strokeWidth={4}
        fill="none"
      />
      <Rect
        x={24}
        y={14}
        width={272}
        height={84}
        rx={6}
        fill={colors.panel}
        stroke={colors.panelFrame}
      />
      <KindSquare kind="accident" x={38} y={28} size={56} />
      <Text {...SYSTEM_FONT} x={104} y={56} fontSize={17} fill={colors.panelText}>
        {localizeName(KIND_LABELS.accident, useLanguage())}
      </Text>
      <Distance distanceM={300} x={284} y={58} size={38} />
      <Text {...SYSTEM_FONT} x={104} y={81} fontSize={14} fill={colors.panelSecondaryText}>
        {t('sampleRoad')}
      </Text>
      <Path
        d="M160 172l18 36-18-8-18 8z"
        fill={colors.amber}
        stroke={colors.ink}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Picture>
  );
}

const PHONE_OUTLINE = 'M40 220V48A44 44 0 0 1 84 4h152a44 44 0 0 1 44 44v172';

/** The Dynamic Island above a navigation app's route. */
export function IslandPicture(): ReactNode {
  const { colors } = useTheme();
  return (
    <Picture>
      <Path d={PHONE_OUTLINE} fill={colors.surface} />
      <Path
        d="M40 110h240M40 176h240M96 64v156M160 64v156M226 64v156"
        stroke={colors.neutralFill}
        strokeWidth={10}
      />
      <Path
        d="M160 200v-90h66V72"
        stroke={KIND_COLORS.speed_enforcement.fill}
        strokeWidth={9}
        strokeLinejoin="round"
        strokeLinecap="round"
        fill="none"
      />
      <Circle
        cx={160}
        cy={198}
        r={12}
        fill={KIND_COLORS.speed_enforcement.fill}
        stroke={colors.surface}
        strokeWidth={4}
      />
      <Path d={PHONE_OUTLINE} stroke={colors.outline} strokeWidth={5} fill="none" />
      <Rect
        x={72}
        y={17}
        width={176}
        height={38}
        rx={19}
        fill={colors.panel}
        stroke={colors.panelFrame}
      />
      <KindSquare kind="roadworks" x={86} y={24} size={24} />
      <Distance distanceM={800} x={235} y={43} size={20} />
    </Picture>
  );
}

const WAVE_AMPLITUDES = [0, 1, 2, 1, 3, 5, 3, 2, 4, 6, 4, 2, 3, 5, 2, 1, 2, 1, 0];
const LAMP_ROWS = Array.from({ length: 13 }, (_, index) => index - 6);

/** A sound wave in the lamps of a sign. */
export function VoicePicture(): ReactNode {
  const { colors } = useTheme();
  return (
    <Picture>
      <Rect
        x={12}
        y={4}
        width={296}
        height={212}
        rx={6}
        fill={colors.panel}
        stroke={colors.panelFrame}
      />
      {WAVE_AMPLITUDES.flatMap((amplitude, column) =>
        LAMP_ROWS.map((row) => (
          <Circle
            key={`${column},${row}`}
            cx={34 + column * 14}
            cy={110 + row * 14}
            r={Math.abs(row) <= amplitude ? 5 : 2}
            fill={Math.abs(row) <= amplitude ? colors.amber : colors.panelFrame}
          />
        )),
      )}
    </Picture>
  );
}

const styles = StyleSheet.create({ picture: { flex: 2, minHeight: 160, maxHeight: 440 } });
