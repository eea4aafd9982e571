import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text, TSpan } from 'react-native-svg';

import { getFontStyle, MATH_FONTS } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

const VIEW_BOX_WIDTH = 390;
const VIEW_BOX_HEIGHT = 290;
/** The height that the title, language list and button below the artwork need. */
const PANEL_HEIGHT = 560;
const MIN_HEIGHT = 90;

const STEPS = [
  { x: 44, y: 204, fill: 'accent', number: '1', coefficient: '2', remainder: '\u00A0+ 5 = 7' },
  { x: 124, y: 136, fill: 'mint', number: '2', coefficient: '2', remainder: '\u00A0= 2' },
  { x: 204, y: 68, fill: 'white', number: null, coefficient: '', remainder: '\u00A0= 1' },
] as const;

function Step({ x, y, fill, number, coefficient, remainder }: (typeof STEPS)[number]) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={VIEW_BOX_WIDTH} height={60} rx={18} fill={colors[fill]} />
      <Circle cx={30} cy={30} r={14} fill={colors.onMint} />
      {number === null ? (
        <Path d="M24 30l4.5 4.5 8-9" fill="none" stroke={colors.white} strokeWidth={2} />
      ) : (
        <Text
          x={30}
          y={35}
          textAnchor="middle"
          fontFamily={getFontStyle('inter', 'bold').fontFamily}
          fontSize={14}
          fill={colors.white}
        >
          {number}
        </Text>
      )}
      <Text x={56} y={38} fontFamily={MATH_FONTS.upright} fontSize={26} fill={colors.scrim}>
        <TSpan>{coefficient}</TSpan>
        <TSpan fontFamily={MATH_FONTS.italic}>x</TSpan>
        <TSpan>{remainder}</TSpan>
      </Text>
    </G>
  );
}

/** A worked equation drawn as the app mark's steps. It shrinks on a short screen. */
export function WelcomeArtwork() {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const fullHeight = (width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH;

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={Math.min(fullHeight, Math.max(MIN_HEIGHT, height - PANEL_HEIGHT))}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
        preserveAspectRatio="xMaxYMax meet"
      >
        <G fill="none" strokeWidth={3} strokeLinecap="round">
          <Path
            d="M72 194Q92 70 150 124Q172 0 232 56Q250 -14 288 14"
            stroke={colors.mint}
            strokeDasharray="0.1 9"
          />
          <Path d="M39 90h14M46 83v14M128 38h14M128 45h14" stroke={colors.accent} />
        </G>
        <Circle cx={308} cy={40} r={23} fill={colors.reward} />
        {STEPS.map((step) => (
          <Step key={step.fill} {...step} />
        ))}
      </Svg>
    </View>
  );
}
