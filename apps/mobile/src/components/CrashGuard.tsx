import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

/** Keeps a crash inside one screen. Answers are saved outside React, so none is lost. */
export function CrashGuard({ onBack, children }: { onBack?: () => void; children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary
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
