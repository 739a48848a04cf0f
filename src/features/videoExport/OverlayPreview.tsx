import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { flexStyles } from '@/components/ui/Flex';
import { isLayerVisible, type Layer } from '@/domain/overlay/layer';

import { OverlayPicture } from './OverlayPicture';

interface LayerViewProps {
  layer: Layer;
  scale: number;
}

const LayerView = memo(function LayerView({ layer, scale }: LayerViewProps): ReactNode {
  return (
    <View style={{ position: 'absolute', left: layer.x * scale, top: layer.y * scale }}>
      <Artwork
        designSize={layer.image}
        size={{ width: layer.width * scale, height: layer.height * scale }}
      >
        <OverlayPicture image={layer.image} />
      </Artwork>
    </View>
  );
});

interface OverlayPreviewProps {
  layers: Layer[];
  clipMs: number;
  /** Points on the screen for each pixel of the frame. */
  scale: number;
}

/** Draws the same layers that the export burns into the frame at `clipMs`. */
export function OverlayPreview({ layers, clipMs, scale }: OverlayPreviewProps): ReactNode {
  return (
    <View aria-hidden testID="overlay" style={flexStyles.decoration}>
      {layers
        .filter((layer) => isLayerVisible(layer, clipMs))
        .map((layer) => (
          <LayerView key={`${layer.x}:${layer.y}`} layer={layer} scale={scale} />
        ))}
    </View>
  );
}
