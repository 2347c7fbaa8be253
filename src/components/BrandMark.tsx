import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

/** The same geometry as assets/mark.svg, from which the app icons are generated. */
const FLORET_PATH =
  'M-1.8 -17.5C-3 -25 -11 -28.5 -11.8 -39.6Q-9 -39 -6.8 -36.8Q-7.4 -41.5 -6.2 -45.6Q-3.4 -43.4 -2.2 -40.2Q-1.8 -45 0 -48.5Q1.8 -45 2.2 -40.2Q3.4 -43.4 6.2 -45.6Q7.4 -41.5 6.8 -36.8Q9 -39 11.8 -39.6C11 -28.5 3 -25 1.8 -17.5Q0 -13.5 -1.8 -17.5Z';
const FLORET_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

/** The white cornflower, on a transparent ground. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <G fill="white" stroke="white" strokeWidth={1.6} strokeLinejoin="round">
        {FLORET_ANGLES.map((angle) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Path d={FLORET_PATH} />
            <Circle cx={5.1} cy={-12.3} r={1.2} />
          </G>
        ))}
        <Circle r={7} />
      </G>
    </Svg>
  );
}
