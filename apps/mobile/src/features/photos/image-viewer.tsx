import type { ImageSource } from 'expo-image';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  DarkScheme,
  EmptyState,
  Header,
  Picture,
  Screen,
} from '@/components/ui';

import { ZoomableView } from './zoomable-view';

// From iOS 26, a swipe anywhere goes back, which would conflict with panning the image.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface ImageViewerProps {
  title: string;
  source: ImageSource;
  footer?: ReactNode;
}

/** A screen that shows one image full size. */
export function ImageViewer({
  title,
  source,
  footer,
}: ImageViewerProps): ReactNode {
  return (
    <DarkScheme>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Screen footer={footer}>
        <Header title={title} />
        <ZoomableView>
          <Picture
            source={source}
            label={title}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
            errorContent={
              <EmptyState
                icon="cloud-offline"
                colorRole="warning"
                title="Couldn't load this image"
                message="It is not on this phone. Open it again when you have a signal."
              />
            }
          />
        </ZoomableView>
      </Screen>
    </DarkScheme>
  );
}
