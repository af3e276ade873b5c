import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  EmptyState,
  Screen,
  ScrollingBody,
  Shield,
} from '../components/common';
import { ScreenFeedProvider } from '../context/NotebookFeedContext';

/** Wraps every screen: a covered one is out of reach, and a crash stays inside its own. */
export const screenLayout = ({ children }: PropsWithChildren) => (
  <ScreenFrame>{children}</ScreenFrame>
);

function ScreenFrame({ children }: PropsWithChildren) {
  return (
    <Shield raised={!useIsFocused()} style={styles.frame}>
      <ErrorBoundary FallbackComponent={Crashed}>
        <ScreenFeedProvider>{children}</ScreenFeedProvider>
      </ErrorBoundary>
    </Shield>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('common.appName')}
      kind={navigation.canGoBack() ? 'page' : 'tab'}
    >
      <ScrollingBody>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <ActionButton
            label={t('common.retry')}
            onPress={() => resetErrorBoundary()}
          />
        </EmptyState>
      </ScrollingBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
