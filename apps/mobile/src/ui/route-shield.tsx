import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Digits } from './text';

const PLUM_BLOSSOM_PATH =
  'M12.4 10.3a7.7 7.7 0 0 1 15.2 0 7.7 7.7 0 0 1 4.7 14.5A7.7 7.7 0 0 1 20 33.7 7.7 7.7 0 0 1 7.7 24.8a7.7 7.7 0 0 1 4.7-14.5z';
const SHIELD_PATH = 'M3 7Q20 0 37 7C37 20 30 32 20 38 10 32 3 20 3 7z';

const SHIELD_STYLES = {
  freeway: { path: PLUM_BLOSSOM_PATH, fill: '#FFFFFF', stroke: '#00783E', text: '#131516' },
  expressway: { path: SHIELD_PATH, fill: '#A8201A', stroke: '#FFFFFF', text: '#FFFFFF' },
  provincial: { path: SHIELD_PATH, fill: '#14479E', stroke: '#FFFFFF', text: '#FFFFFF' },
};

/** Provincial highways with these numbers are expressways. */
const EXPRESSWAY_NUMBERS = [61, 62, 64, 65, 66, 68, 72, 74, 76, 78, 82, 84, 86, 88];

function parseShield(roadName: string): { type: keyof typeof SHIELD_STYLES; label: string } | null {
  const match = /^(國道|台)(\d+)號?([甲乙丙丁戊己庚]?)/.exec(roadName);
  if (!match) return null;
  const [, prefix, routeNumber, branch] = match;
  const label = `${routeNumber}${branch}`;
  if (prefix === '國道') return { type: 'freeway', label };
  const isExpressway = EXPRESSWAY_NUMBERS.includes(Number(routeNumber));
  return { type: isExpressway ? 'expressway' : 'provincial', label };
}

/** The shield of 國道1號 or 台61線; nothing for a street. It is decorative: show the name too. */
export function RouteShield(props: { roadName: string; size?: number }): ReactNode {
  const { roadName, size = 28 } = props;
  const shield = parseShield(roadName);
  if (!shield) return null;
  const { path, fill, stroke, text } = SHIELD_STYLES[shield.type];
  const fontSizeRatio = /^\d+$/.test(shield.label) ? 0.46 : 0.3;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Path d={path} fill={fill} stroke={stroke} strokeWidth={2.5} strokeLinejoin="round" />
      </Svg>
      <View style={[styles.label, shield.type !== 'freeway' && { bottom: size * 0.1 }]}>
        <Digits size={size * fontSizeRatio} maxFontSizeMultiplier={1} style={{ color: text }}>
          {shield.label}
        </Digits>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
