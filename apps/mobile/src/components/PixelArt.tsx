import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { inkPaths, type Drawing } from '../art/drawing.ts';
import { potato, type Mood } from '../art/potato.ts';

/** Drawings are square. A size that is a multiple of their side keeps every pixel sharp. */
export const PixelArt = memo(function PixelArt(props: { drawing: Drawing; size: number }) {
  const { drawing, size } = props;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${drawing.length} ${drawing.length}`}>
        {inkPaths(drawing).map(({ fill, path }) => (
          <Path key={fill} fill={fill} d={path} />
        ))}
      </Svg>
    </View>
  );
});

export function Potato({ mood = 'happy', size }: { mood?: Mood; size: number }) {
  return <PixelArt drawing={potato[mood]} size={size} />;
}
