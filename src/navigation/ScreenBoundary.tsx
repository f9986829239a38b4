import {Suspense, type ReactElement, type ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import {ErrorState} from '../components/ErrorState';
import {Screen, ScreenScrollView} from '../components/Screen';
import {Skeleton} from '../components/Skeleton';

const SKELETON_HEIGHTS = [220, 280, 160];

function ErrorScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState cause="unexpected" onRetry={resetErrorBoundary} />
    </Screen>
  );
}

export function LoadingScreen(): ReactElement {
  return (
    <Screen header={<View style={styles.headerSpace} />}>
      <ScreenScrollView>
        <Skeleton cardHeights={SKELETON_HEIGHTS} />
      </ScreenScrollView>
    </Screen>
  );
}

/** Shows a skeleton while a screen's code loads, and an error with a retry if it fails to render. */
export function ScreenBoundary({children}: {children: ReactNode}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ErrorScreen}>
      <Suspense fallback={<LoadingScreen />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`. */
export function renderScreenBoundary({children}: {children: ReactNode}): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

const styles = StyleSheet.create({
  headerSpace: {height: 64},
});
