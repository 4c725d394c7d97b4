import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

interface Props {
  onBack?: () => void;
  onError?: () => void;
  children: ReactNode;
}

/** Error boundary for one screen. Answers are persisted outside React, so a render error loses none. */
export function CrashGuard({ onBack, onError, children }: Props): ReactElement {
  return (
    <ErrorBoundary
      onError={onError}
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen>
          <StateView
            pose="worried"
            title="Hier ist etwas schiefgegangen"
            text="Ihr Lernstand ist gespeichert."
          >
            <Button label="Noch einmal versuchen" onPress={resetErrorBoundary} />
            {onBack && <Button kind="secondary" label="Zurück" onPress={onBack} />}
          </StateView>
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
