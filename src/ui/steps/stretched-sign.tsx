import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

const OUTLINE_HEIGHT = 48;

/** Filled outlines rather than strokes, whose width would stretch with the height. */
const OUTLINES = {
  '(': { width: 9, path: 'M8 1C0 12 0 36 8 47l.5-.5C2 36 2 12 8.5 1.5z' },
  ')': { width: 9, path: 'M1 1C9 12 9 36 1 47l-.5-.5C7 36 7 12 .5 1.5z' },
  '|': { width: 7, path: 'M3 1h1.2v46H3z' },
  '√': { width: 13, path: 'M0 30l3.6-4 3.2 15L12 0h1v1.5L7 48h-.8L2.2 29.5.5 31.5z' },
};

interface StretchedSignProps {
  sign: keyof typeof OUTLINES;
  color: string;
}

/** A delimiter or radical sign that takes the height of its row. */
export function StretchedSign({ sign, color }: StretchedSignProps): ReactNode {
  const { width, path } = OUTLINES[sign];
  return (
    <View style={{ width }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${OUTLINE_HEIGHT}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={path} fill={color} />
      </Svg>
    </View>
  );
}
