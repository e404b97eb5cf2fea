import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { READ_FAILURE_STATE } from '../../components/photos/photoStates';
import { RetryButton } from '../../components/RetryButton';
import { StateMessage } from '../../components/StateCard';
import type { SlideshowView } from '../../hooks/photos/useSlideshow';
import { WHITE } from '../../theme/palettes';

/** Says why the frame has no photo. */
export function FrameStatus({ view }: { view: SlideshowView }): ReactNode {
  switch (view.status) {
    case 'ready':
      return null;
    case 'loading':
      return (
        <ActivityIndicator aria-label="Loading" size="large" color={WHITE} style={StyleSheet.absoluteFill} />
      );
    case 'empty':
      return (
        <StateMessage
          icon="image-multiple"
          title="This album is empty"
          message="Add photos to it, or choose another album."
        />
      );
    case 'unavailable':
      return (
        <StateMessage
          icon="image-off"
          title="This album isn’t available"
          message="It was deleted, or Sconce no longer has access to it."
        />
      );
    case 'failed':
      return (
        <StateMessage {...READ_FAILURE_STATE}>
          <RetryButton onPress={view.retryLoading} />
        </StateMessage>
      );
  }
}
